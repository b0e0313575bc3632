/** The page server proxies this prefix to the API server. */
export const API_PATH = '/api';
