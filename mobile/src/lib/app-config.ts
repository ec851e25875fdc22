import Constants from 'expo-constants';

/** Returns the API address that `app.config.ts` took from the environment at build time. */
export function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config. Set API_URL and restart Metro.');
  }
  return apiUrl;
}
