import { createHash } from 'node:crypto';
import { isAndroid, phone } from './phone';

const WRAPPED_PATH_PREFIX = 'ReactNativeBlobUtil-file://';

function getFile(path: string) {
  const file = phone.files.get(path);
  if (!file) {
    throw new Error(`No such file '${path}'`);
  }
  return file;
}

function listChildNames(directory: string) {
  const names = [...phone.files.keys()]
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => path.slice(directory.length + 1).split('/')[0]);
  return [...new Set(names)];
}

const fs = {
  get dirs() {
    return { DocumentDir: `${phone.containerDirectory}/Documents` };
  },
  exists: async (path: string) =>
    phone.files.has(path) || listChildNames(path).length > 0,
  stat: async (path: string) => ({ size: getFile(path).content.length }),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(getFile(path).content).digest('hex'),
  readFile: async (path: string, encoding: BufferEncoding) =>
    getFile(path).content.toString(encoding),
  async writeFile(path: string, data: string, encoding: BufferEncoding) {
    if (phone.isFileSystemReadOnly) {
      throw new Error(`File '${path}' could not be written`);
    }
    phone.files.set(path, {
      content: Buffer.from(data, encoding),
      modifiedAtMs: Date.now(),
    });
  },
  async unlink(path: string) {
    if (phone.isFileSystemReadOnly || (isAndroid() && !phone.files.has(path))) {
      throw new Error(`Failed to delete '${path}'`);
    }
    phone.files.delete(path);
  },
  async lstat(directory: string) {
    if (!(await fs.exists(directory))) {
      throw new Error(`failed to lstat path '${directory}'`);
    }
    return listChildNames(directory).map(filename => {
      const file = phone.files.get(`${directory}/${filename}`);
      const modifiedAtMs = file?.modifiedAtMs ?? 0;
      return {
        filename,
        type: file ? 'file' : 'directory',
        lastModified: isAndroid() ? String(modifiedAtMs) : modifiedAtMs,
      };
    });
  },
};

function createFormData(parts: any[]) {
  const formData = new FormData();
  for (const { name, data, filename, type } of parts) {
    if (filename) {
      const path = data.slice(WRAPPED_PATH_PREFIX.length);
      const content =
        isAndroid() && !phone.files.has(path) ? '' : getFile(path).content;
      formData.append(name, new Blob([content], { type }), filename);
    } else {
      formData.append(name, data);
    }
  }
  return formData;
}

/** Sends a real request, so that a test can use a loopback server. */
function config({ followRedirect = true }) {
  return {
    fetch(method: string, url: string, headers: any, parts: any[]) {
      const controller = new AbortController();
      let onProgress: ((sent: number, total: number) => void) | undefined;

      async function sendRequest() {
        const request = new Request(url, {
          method,
          headers,
          body: createFormData(parts),
          redirect: followRedirect ? 'follow' : 'manual',
        });
        const { size } = await request.clone().blob();
        const response = await fetch(request, { signal: controller.signal });
        onProgress?.(size, size);
        const text = await response.text();
        return { info: () => ({ status: response.status }), text: () => text };
      }

      // As in the library, a promise derived with `then` does not have these methods.
      return Object.assign(sendRequest(), {
        cancel: () => controller.abort(),
        uploadProgress(listener: typeof onProgress) {
          onProgress = listener;
        },
      });
    },
  };
}

export default {
  base64: { decode: (data: string) => atob(data) },
  config,
  fs,
  ios: {
    async excludeFromBackupKey(path: string) {
      if (isAndroid() || !(await fs.exists(path))) {
        throw new Error(`Cannot exclude '${path}' from backups`);
      }
      phone.backupExclusions.add(path);
    },
  },
  wrap: (path: string) => `${WRAPPED_PATH_PREFIX}${path}`,
};
