/** The phone dispatches this on its parent window when the app opens the system settings. */
export const OPEN_SETTINGS_EVENT = 'simulator:open-settings';
