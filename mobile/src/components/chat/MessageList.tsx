import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type Message, useLoadOlderMessages } from '@/services/messages';
import type { Thread } from '@/services/threads';
import { shadows, spacing } from '@/theme';

import type { RowData } from './build-rows';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { OutgoingRow } from './OutgoingRow';

// Within this fraction of its height from the end, the list follows new messages.
const FOLLOW_THRESHOLD = 0.3;

// For this long after it loads, FlashList repeats its initial scroll, which would undo the user's.
// Meanwhile the list is off screen, where it is measured but takes no touch.
const INITIAL_SCROLL_DURATION_MS = 100;

const CHAT_SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

interface MessageListProps {
  thread: Thread;
  rows: RowData[];
  maskingNote: string;
  onOpenActions: (message: Message) => void;
}

export function MessageList({ thread, rows, maskingNote, onOpenActions }: MessageListProps) {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlashListRef<RowData>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const isPositioned = useDebouncedValue(isLoaded, INITIAL_SCROLL_DURATION_MS);
  const olderMessages = useLoadOlderMessages(thread.response.id);
  const firstSequence = rows[0]?.type === 'message' ? rows[0].message.sequence : 1;
  const lastOutgoingKey = rows.findLast((row) => row.type === 'outgoing')?.key;

  useEffect(() => {
    if (lastOutgoingKey) listRef.current?.scrollToEnd({ animated: false });
  }, [lastOutgoingKey]);

  function loadOlderMessages() {
    if (firstSequence > 1 && !olderMessages.isPending) olderMessages.mutate(firstSequence);
  }

  return (
    <View className="flex-1 overflow-hidden">
      <FlashList
        ref={listRef}
        style={{ left: isPositioned ? 0 : '-100%' }}
        onLoad={() => setIsLoaded(true)}
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'outgoing' ? (
            <OutgoingRow message={row.message} isWritable={thread.read_only_reason === null} />
          ) : (
            <MessageRow
              row={row}
              otherName={thread.other_user.display_name}
              maskingNote={maskingNote}
              onOpenActions={onOpenActions}
            />
          )
        }
        ListHeaderComponent={
          firstSequence > 1 ? (
            <OlderMessagesStatus hasFailed={olderMessages.isError} onRetry={loadOlderMessages} />
          ) : null
        }
        maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOR}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.screenMargin }}
      />
      {!isAtEnd && (
        <IconButton
          icon={ChevronDown}
          label={t('thread.scrollToLatest')}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          className="absolute bottom-3 right-5"
          style={shadows.floating}
        />
      )}
    </View>
  );
}
