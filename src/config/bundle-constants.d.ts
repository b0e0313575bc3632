// Babel replaces these with the values from scripts/phone-settings.js.
declare const __SERVER_URL__: string;
declare const __HAS_ANDROID_MAPS_KEY__: boolean;
declare const __HAS_IOS_MAPS_KEY__: boolean;
