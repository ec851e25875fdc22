import { Stack } from 'expo-router';

// A deep link opens its screen above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
