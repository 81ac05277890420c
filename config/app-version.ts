/** Importing package.json would bundle the whole file, so a test keeps this copy in sync. */
export const APP_VERSION = '1.0.0';
