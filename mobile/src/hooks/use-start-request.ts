import { router } from 'expo-router';

/** Returns the function that opens a new request. An unsent draft is continued. */
export function useStartRequest() {
  return () => router.push('/requests/new/map');
}
