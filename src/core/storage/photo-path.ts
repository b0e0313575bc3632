/** Returns the photo's `FileStore` path. Each driver has a directory, named by `driverId`. */
export function getPhotoPath(driverId: string, photoId: string): string {
  return `${driverId}/${photoId}.jpg`;
}
