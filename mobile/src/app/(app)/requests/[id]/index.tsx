import { useLocalSearchParams } from 'expo-router';

import { RequestDetailScreen } from '@/components/requests/RequestDetailScreen';

export default function RequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestDetailScreen key={id} requestId={id} />;
}
