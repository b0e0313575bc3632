import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import type { Uploader } from '../../../src/core/devices';
import type { FakeDisk } from './disk';
import type { HttpTransport } from './http-transport';

/** As react-native-blob-util encodes it: every text part has a Content-Type. */
function encodeMultipart(
  boundary: string,
  fields: Record<string, string>,
  file: Buffer,
): Buffer {
  const formatPartHeader = (disposition: string, type: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\nContent-Type: ${type}\r\n\r\n`;
  const textParts = Object.entries(fields).map(
    ([name, value]) =>
      `${formatPartHeader(`name="${name}"`, 'text/plain')}${value}\r\n`,
  );
  const fileHeader = formatPartHeader(
    'name="file"; filename="photo.jpg"',
    'image/jpeg',
  );
  return Buffer.concat([
    Buffer.from(textParts.join('') + fileHeader),
    file,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
}

export function createHttpDevices(sendRequest: HttpTransport, disk: FakeDisk) {
  const httpAdapter: AxiosAdapter = async config => {
    const { status, body, etag } = await sendRequest({
      method: config.method!.toUpperCase(),
      url: `${config.baseURL}${config.url}`,
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: Buffer.from(config.data ?? ''),
      signal: config.signal as AbortSignal | undefined,
      timeoutMs: config.timeout,
    });
    return { status, statusText: '', data: body, headers: { etag }, config };
  };

  const uploader: Uploader = {
    uploadFile({ fields, relativePath, headers, ...request }) {
      const boundary = randomUUID();
      // Android sends a missing file as an empty part.
      const file =
        disk.files.get(disk.resolvePath(relativePath))?.content ??
        Buffer.alloc(0);
      return sendRequest({
        ...request,
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': `multipart/form-data; boundary=${boundary}`,
        },
        body: encodeMultipart(boundary, fields, file),
      });
    },
  };

  return { httpAdapter, uploader };
}
