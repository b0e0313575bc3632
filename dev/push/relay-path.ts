/** The WebSocket endpoint that `startPushRelay` adds to the API server. */
export const PUSH_RELAY_PATH = '/dev/push';
