// The localStorage keys through which a Playwright test configures the preview.
export const API_URL_STORAGE_KEY = 'preview/api-url';
export const TOKEN_STORAGE_KEY = 'preview/token';
/** Written by the app's role store, through AsyncStorage. */
export const ROLE_STORAGE_KEY = 'account/role';
