import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStore } from '../core/devices';
import { getPhotoDirectory, resolvePhotoPath } from './photo-directory.util';

async function deleteIfPresent(path: string) {
  try {
    await BlobUtil.fs.unlink(path);
  } catch (error) {
    // Android rejects for a missing file, with the same code as for any other failure.
    if (await BlobUtil.fs.exists(path)) {
      throw error;
    }
  }
}

export const fileStore: FileStore = {
  readCapture: capturePath => BlobUtil.fs.readFile(capturePath, 'base64'),
  getCaptureUri: capturePath => `file://${capturePath}`,
  deleteCapture: deleteIfPresent,

  async writeFile(relativePath, base64Content) {
    const path = resolvePhotoPath(relativePath);
    await BlobUtil.fs.writeFile(path, base64Content, 'base64');
    // The directory exists only after a write. Android's manifest disables backups altogether.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(getPhotoDirectory());
    }
  },

  async getFileSize(relativePath) {
    const path = resolvePhotoPath(relativePath);
    if (!(await BlobUtil.fs.exists(path))) {
      return null;
    }
    return (await BlobUtil.fs.stat(path)).size;
  },

  hashFile: relativePath =>
    BlobUtil.fs.hash(resolvePhotoPath(relativePath), 'sha256'),

  getFileUri: relativePath => `file://${resolvePhotoPath(relativePath)}`,

  async listFiles(relativeDirectory) {
    const directory = resolvePhotoPath(relativeDirectory);
    if (!(await BlobUtil.fs.exists(directory))) {
      return [];
    }
    // Despite the typings, Android returns `lastModified` as a string, and null for a file that
    // is deleted during the listing.
    const entries = await BlobUtil.fs.lstat(directory);
    return entries
      .filter(entry => entry?.type === 'file')
      .map(entry => ({
        name: entry.filename,
        modifiedAtMs: Number(entry.lastModified),
      }));
  },

  deleteFile: relativePath => deleteIfPresent(resolvePhotoPath(relativePath)),
};
