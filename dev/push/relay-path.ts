/** The WebSocket endpoint that the push relay adds to the API server. */
export const PUSH_RELAY_PATH = '/dev/push';
