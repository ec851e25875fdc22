import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '@/services/messages';
import { type Thread, useMarkThreadRead } from '@/services/threads';
import { useIsSocketConnected } from '@/stores/socket';

/** While the thread is on screen, marks the other side's messages read and announces new ones. */
export function useReceivedMessages(thread: Thread, messages: Message[]): void {
  const { t } = useTranslation('chat');
  const isFocused = useIsFocused();
  const isConnected = useIsSocketConnected();
  const { mutate: markRead } = useMarkThreadRead(thread.response.id);
  const { id: otherUserId, display_name: name } = thread.other_user;
  const { sequence = 0, body } = messages.findLast((item) => item.sender_id === otherUserId) ?? {};
  const announcedSequence = useRef(sequence);

  useEffect(() => {
    if (isFocused && isConnected && sequence > 0) markRead(sequence);
  }, [isFocused, isConnected, sequence, markRead]);

  useEffect(() => {
    if (!isFocused || sequence <= announcedSequence.current) return;
    announcedSequence.current = sequence;
    AccessibilityInfo.announceForAccessibility(t('message.announcement', { name, body }));
  }, [isFocused, sequence, name, body, t]);
}
