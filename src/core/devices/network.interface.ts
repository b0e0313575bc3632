export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent in order, before the part named `file`. */
  fields: Record<string, string>;
  /** A `FileStore` path of a JPEG. Android sends a missing file as an empty part. */
  relativePath: string;
  signal: AbortSignal;
  onProgress(sentBytes: number, totalBytes: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Multipart POST. Resolves for every HTTP status; rejects without a response or on abort. */
  uploadFile(request: UploadRequest): Promise<HttpResponse>;
}

export interface Connectivity {
  /**
   * Reports the current link state and every change; returns the unsubscribe function.
   * The state can be wrong in both directions, so it must never prevent a request.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
  /** Reads the link state again and reports it to the subscribers. */
  refreshState(): void;
}
