import { router } from 'expo-router';

/** Opens the first step of a new request. An unsent draft is continued. */
export function startRequest(): void {
  router.push('/requests/new/map');
}
