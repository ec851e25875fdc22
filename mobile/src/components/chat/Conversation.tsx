import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState, IconText } from '@/components/ui';
import type { Message } from '@/services/messages';
import type { Thread } from '@/services/threads';
import { useOutgoingMessages } from '@/stores/outgoing-messages';

import { buildRows } from './build-rows';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList } from './MessageList';
import { useReceivedMessages } from './use-received-messages';

function useMaskingNote({ booking, role }: Thread): string {
  const { t } = useTranslation('chat');
  if (!booking) return t(`masking.${role}`);
  return t(booking.state === 'confirmed' ? 'masking.afterBooking' : 'masking.bookingEnded');
}

function EmptyConversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');
  const maskingNote = useMaskingNote(thread);
  const isWritable = thread.read_only_reason === null;
  const name = thread.other_user.display_name;
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerClassName="grow px-5 pb-3">
      <EmptyState
        illustration="messages"
        title={isWritable ? t('thread.emptyTitle', { name }) : t('thread.closedEmptyTitle')}
        message={isWritable ? t(`thread.emptyMessage.${thread.role}`) : undefined}
        className="py-3"
      />
      {isWritable && thread.booking?.state !== 'confirmed' && (
        <View className="flex-row justify-center">
          <IconText icon={ShieldCheck} text={maskingNote} />
        </View>
      )}
    </ScrollView>
  );
}

export function Conversation({ thread, messages }: { thread: Thread; messages: Message[] }) {
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const outgoingMessages = useOutgoingMessages(thread.response.id);
  const maskingNote = useMaskingNote(thread);
  useReceivedMessages(thread, messages);

  const rows = buildRows({
    messages,
    outgoingMessages,
    otherUserId: thread.other_user.id,
    otherReadSequence: thread.other_read_sequence,
  });
  if (rows.length === 0) return <EmptyConversation thread={thread} />;

  return (
    <>
      <MessageList
        thread={thread}
        rows={rows}
        maskingNote={maskingNote}
        onOpenActions={setSelectedMessage}
      />
      <MessageActionsSheet
        message={selectedMessage}
        otherUser={thread.other_user}
        onClose={() => setSelectedMessage(null)}
      />
    </>
  );
}
