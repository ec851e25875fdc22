import { router, Tabs } from 'expo-router';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { startRequest } from '@/components/new-request/start-request';
import { useBadges } from '@/services/badges';
import { useRole } from '@/stores/role';

export default function TabsLayout() {
  const role = useRole();
  const { data: counts } = useBadges();
  const badges = {
    inbox: counts?.new_request_count ?? 0,
    messages: counts?.unread_thread_counts[role] ?? 0,
  };

  function handleCenterPress() {
    if (role === 'host') router.push('/places/new');
    else startRequest();
  }

  // The first available screen is the role's home. The other role's tabs stay routable for links.
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <FloatingTabBar {...props} role={role} badges={badges} onCenterPress={handleCenterPress} />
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
