// Long enough for React to render the background state before the next change.
const BACKGROUND_DURATION_MS = 100;

/** react-native-web derives `AppState` from the Page Visibility API. */
export async function simulateReturnToForeground(): Promise<void> {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  await new Promise(resolve => setTimeout(resolve, BACKGROUND_DURATION_MS));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
