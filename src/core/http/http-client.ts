import axios from 'axios';
import type { ZodType } from 'zod';
import type { HeadlessDevices, UploadRequest } from '../devices';
import { parseApiResponse, type ApiResult } from './api-result';

const DEFAULT_TIMEOUT_MS = 15_000;
const NO_RESPONSE = { kind: 'no_response' } as const;

interface ApiRequest<Data> {
  path: string;
  responseSchema: ZodType<Data>;
  headers?: Record<string, string>;
}

export interface JsonRequest<Data> extends ApiRequest<Data> {
  method: 'GET' | 'POST' | 'PATCH';
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type FileRequest<Data> = ApiRequest<Data> &
  Omit<UploadRequest, 'url' | 'headers'>;

/** Neither method rejects: every outcome is an `ApiResult`. */
export interface HttpClient {
  sendJson<Data>(request: JsonRequest<Data>): Promise<ApiResult<Data>>;
  sendFile<Data>(request: FileRequest<Data>): Promise<ApiResult<Data>>;
}

export function createHttpClient(
  serverUrl: string,
  { httpAdapter, uploader }: Pick<HeadlessDevices, 'httpAdapter' | 'uploader'>,
): HttpClient {
  const client = axios.create({
    adapter: httpAdapter,
    baseURL: serverUrl,
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
  });

  return {
    sendJson: ({
      method,
      path,
      headers,
      body,
      signal,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      responseSchema,
    }) =>
      client
        .request<string>({
          method,
          url: path,
          headers,
          data: body,
          signal,
          timeout: timeoutMs,
        })
        .then(
          response =>
            parseApiResponse(
              { status: response.status, body: response.data },
              responseSchema,
              response.headers.etag,
            ),
          () => NO_RESPONSE,
        ),
    sendFile: ({ path, headers = {}, responseSchema, ...upload }) =>
      uploader
        .uploadFile({ ...upload, url: client.getUri({ url: path }), headers })
        .then(
          response => parseApiResponse(response, responseSchema),
          () => NO_RESPONSE,
        ),
  };
}
