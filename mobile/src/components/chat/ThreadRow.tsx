import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { Avatar, Card, CountBadge, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatDateRange } from '@/lib/dates';
import { formatDayLabel, formatTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import type { ThreadSummary } from '@/services/threads';
import { useMessageDraft } from '@/stores/message-drafts';
import type { Role } from '@/stores/role';

const PICTURE_SIZE = 56;

export function ThreadRow({ thread, role }: { thread: ThreadSummary; role: Role }) {
  const { t } = useTranslation(['chat', 'common']);
  const now = useNow();
  const draft = useMessageDraft(thread.response_id).trim();
  const { place, traveller, booking, last_message: message, unread_count: unreadCount } = thread;

  const isHost = role === 'host';
  const isUnread = unreadCount > 0;
  const isOwnMessage = (message.sender_id === traveller.id) !== isHost;
  const title = isHost ? traveller.display_name : place.name;
  const state = booking
    ? t(`common:bookingStates.${booking.state}`)
    : t(`common:responseStates.${thread.response_state}`);
  const dates = formatDateRange(thread.check_in, thread.check_out);
  const details = joinDetails(state, dates, isHost ? place.name : undefined);
  const preview = isOwnMessage ? t('list.ownPreview', { body: message.body }) : message.body;
  const time = dayjs(message.created_at).isSame(now, 'day')
    ? formatTime(message.created_at)
    : formatDayLabel(message.created_at, now);
  const label = [title, details, preview, time].join(', ');

  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      accessibilityLabel={isUnread ? t('common:unreadLabel', { label, count: unreadCount }) : label}
      onPress={() => router.push(`/threads/${thread.response_id}`)}
    >
      {isHost ? (
        <Avatar name={traveller.display_name} size={PICTURE_SIZE} />
      ) : (
        <PlacePicture place={place} className="h-14 w-14 rounded-tile" />
      )}
      <View className="flex-1 gap-0.5 pr-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={isUnread ? 'label' : 'body'}
            color={isUnread ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {draft && !isUnread ? (
              <>
                <Text color="accent">{t('list.draft')}</Text>
                {draft}
              </>
            ) : (
              preview
            )}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {details}
        </Text>
      </View>
    </Card>
  );
}
