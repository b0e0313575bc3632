import BlobUtil from 'react-native-blob-util';

/** The OS never purges the document directory, unlike the cache and temporary directories. */
export function getPhotoDirectory() {
  return `${BlobUtil.fs.dirs.DocumentDir}/photos`;
}

export function resolvePhotoPath(relativePath: string) {
  return `${getPhotoDirectory()}/${relativePath}`;
}
