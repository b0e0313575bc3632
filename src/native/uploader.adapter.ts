import BlobUtil from 'react-native-blob-util';
import type { Uploader, UploadRequest } from '../core/devices';
import { resolvePhotoPath } from './photo-directory.util';

/** An array body makes the library send multipart, and set Content-Type with the boundary. */
function createParts({ fields, relativePath }: UploadRequest) {
  return [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      // Without a filename the library sends the path as text.
      filename: 'photo.jpg',
      type: 'image/jpeg',
      data: BlobUtil.wrap(resolvePhotoPath(relativePath)),
    },
  ];
}

export const uploader: Uploader = {
  async uploadFile(request) {
    const { url, headers, signal, onProgress } = request;
    if (signal.aborted) {
      throw new Error(`The upload of ${request.relativePath} was aborted`);
    }

    // A redirect would carry the bearer token and the photo to another host.
    const task = BlobUtil.config({ followRedirect: false }).fetch(
      'POST',
      url,
      headers,
      createParts(request),
    );
    task.uploadProgress(onProgress);

    const cancelTask = () => task.cancel();
    signal.addEventListener('abort', cancelTask);
    try {
      const response = await task;
      return { status: response.info().status, body: await response.text() };
    } finally {
      signal.removeEventListener('abort', cancelTask);
    }
  },
};
