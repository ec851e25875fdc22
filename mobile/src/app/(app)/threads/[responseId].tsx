import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/components/chat/ThreadScreen';

export default function ThreadRoute() {
  const { responseId } = useLocalSearchParams<{ responseId: string }>();
  // A push can replace the parameter of an open thread, which must not keep its scroll position.
  return <ThreadScreen key={responseId} responseId={responseId} />;
}
