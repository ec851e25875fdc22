import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { IconButton } from '@/components/ui';
import type { HostResponse } from '@/services/inbox';

const WRITABLE_STATES: HostResponse['state'][] = ['pending', 'accepted', 'countered', 'booked'];

/** Opens the response's thread. It is absent when there is nothing to read or write. */
export function ChatButton({ response, label }: { response: HostResponse; label: string }) {
  if (!response.has_thread && !WRITABLE_STATES.includes(response.state)) return null;
  return (
    <IconButton
      icon={MessageCircle}
      label={label}
      badgeCount={response.unread_count}
      onPress={() => router.push(`/threads/${response.id}`)}
    />
  );
}
