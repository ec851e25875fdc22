import { Stack } from 'expo-router';

import { PasswordRevokedSheet } from '@/components/auth/PasswordRevokedSheet';
import { PushNotifications } from '@/components/notifications/PushNotifications';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useOfflineStays } from '@/services/offline-stays';

// A deep link opens its screen above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useLiveUpdates();
  useOfflineStays();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <PushNotifications />
      <PasswordRevokedSheet />
    </>
  );
}
