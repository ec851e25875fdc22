import { router } from 'expo-router';

/** Closes a settings screen. One that a link opened has nothing under it. */
export function returnToProfile(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/profile');
}
