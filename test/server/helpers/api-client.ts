export interface ApiResponse<Body = any> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, otherwise the text. */
  body: Body;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** An HTTP client that never throws on a status. `token` is sent as the bearer. */
export function createApiClient(baseUrl: string, token?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const hasJson =
      text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
    };
  }

  return {
    request,
    get: (path: string, headers?: Record<string, string>) =>
      request('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
  };
}

/** Returns the body of a 2xx response, and throws on any other. */
export async function requireSuccess<Body = any>(
  pendingResponse: Promise<ApiResponse<Body>>,
): Promise<Body> {
  const { status, body } = await pendingResponse;
  if (status < 200 || status >= 300) {
    throw new Error(`Expected 2xx, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
