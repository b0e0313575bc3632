// Babel replaces this with the value from scripts/phone-settings.js.
declare const __DEBUG_SERVER_URL__: string;
