export interface FileEntry {
  name: string;
  modifiedAtMs: number;
}

/**
 * A `capturePath` comes from `PhotoCameraHandle.takePhoto`. A `relativePath` is resolved against
 * the app's photo directory on every call, because iOS moves that directory on app updates.
 * Content is base64, the only binary encoding that the native file library transfers quickly.
 */
export interface FileStore {
  readCapture(capturePath: string): Promise<string>;
  getCaptureUri(capturePath: string): string;
  /** Resolves if the file does not exist. */
  deleteCapture(capturePath: string): Promise<void>;

  /** Creates the parent directory. Not atomic on Android: never overwrite a file. */
  writeFile(relativePath: string, base64Content: string): Promise<void>;
  /** Resolves with null if the file does not exist. */
  getFileSize(relativePath: string): Promise<number | null>;
  /** Resolves with the lower-case hexadecimal SHA-256. */
  hashFile(relativePath: string): Promise<string>;
  getFileUri(relativePath: string): string;
  /** Resolves with an empty array if the directory does not exist. */
  listFiles(relativeDirectory: string): Promise<FileEntry[]>;
  /** Resolves if the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
}
