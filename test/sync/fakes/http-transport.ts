import { request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { HttpResponse } from '../../../src/core/devices';

export interface WireRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: Buffer;
  signal?: AbortSignal;
  /** The HTTP library's native timeout, which also runs while JavaScript timers are frozen. */
  timeoutMs?: number;
  onProgress?(sentBytes: number, totalBytes: number): void;
}

export interface WireResponse extends HttpResponse {
  etag?: string;
}

export type HttpTransport = (request: WireRequest) => Promise<WireResponse>;

/** Sends one real request. */
export const sendHttpRequest: HttpTransport = ({
  method,
  url,
  headers,
  body,
  signal,
}) =>
  new Promise((resolve, reject) => {
    createRequest(url, { method, headers, signal }, response =>
      text(response).then(
        responseBody =>
          resolve({
            status: response.statusCode!,
            body: responseBody,
            etag: response.headers.etag,
          }),
        reject,
      ),
    )
      .on('error', reject)
      .end(body);
  });
