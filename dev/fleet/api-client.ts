import { MAX_PAGE_SIZE } from '@vanround/contract';
import axios, { type Method } from 'axios';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method resolves with the response body, and rejects with the problem's text. */
export function createApiClient(baseURL: string, bearerToken?: string) {
  const http = axios.create({
    baseURL,
    headers: { Authorization: bearerToken && `Bearer ${bearerToken}` },
    // The server is on loopback, where HTTP_PROXY must not apply.
    proxy: false,
    validateStatus: null,
  });

  function createMethod(method: Method) {
    return async <Body>(url: string, data?: unknown): Promise<Body> => {
      const response = await http.request({ method, url, data });
      if (response.status >= 400) {
        const { detail, title = response.statusText } = response.data;
        throw new Error(
          `${detail ?? title} (${method} ${url}: ${response.status})`,
        );
      }
      return response.data;
    };
  }

  const get = createMethod('GET');
  return {
    get,
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    /** Resolves with the items of the first page. */
    async list<Item>(url: string, query: Record<string, string> = {}) {
      const parameters = new URLSearchParams({
        limit: String(MAX_PAGE_SIZE),
        ...query,
      });
      return (await get<{ items: Item[] }>(`${url}?${parameters}`)).items;
    },
  };
}
