import { router, Tabs } from 'expo-router';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useRole } from '@/stores/role';

export default function TabsLayout() {
  const role = useRole();

  function handleCenterPress() {
    router.push(role === 'host' ? '/places/new' : '/requests/new/map');
  }

  // The first available screen is the role's home. The other role's tabs stay routable for links.
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <FloatingTabBar {...props} role={role} badges={{}} onCenterPress={handleCenterPress} />
      )}
    >
      <Tabs.Protected guard={role === 'traveller'}>
        <Tabs.Screen name="index" />
      </Tabs.Protected>
      <Tabs.Screen name="inbox" />
      <Tabs.Screen name="trips" />
      <Tabs.Screen name="places" />
      <Tabs.Screen name="messages" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
