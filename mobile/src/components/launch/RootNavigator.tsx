import { Stack } from 'expo-router';

import { useDeferredDeepLink, useRouteRole } from '@/hooks/use-deep-links';

interface RootNavigatorProps {
  isSignedIn: boolean;
  hasProfile: boolean;
}

export function RootNavigator({ isSignedIn, hasProfile }: RootNavigatorProps) {
  const canOpenApp = isSignedIn && hasProfile;
  useDeferredDeepLink(canOpenApp);
  useRouteRole();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={canOpenApp}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasProfile}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Screen name="magic-link" />
    </Stack>
  );
}
