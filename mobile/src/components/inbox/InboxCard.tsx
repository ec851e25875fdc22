import CalendarIcon from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuestRating } from '@/components/bookings/GuestRating';
import { PlacePicture } from '@/components/illustrations';
import { Avatar, Badge, Card, Checkbox, Divider, IconText, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useNow } from '@/hooks/use-now';
import { formatDateRange } from '@/lib/dates';
import { formatDeadline, isDeadlineUrgent } from '@/lib/instants';
import { formatMoney } from '@/lib/money';
import { formatPartyShort } from '@/lib/party';
import { formatDistance, joinDetails } from '@/lib/text';
import type { InboxRequest, InboxStatus } from '@/services/inbox';

import { OutcomeBadge } from './OutcomeBadge';

const MAX_PICTURE_COUNT = 3;

interface EntryProps {
  entry: InboxRequest;
  status: InboxStatus;
}

interface InboxCardProps extends EntryProps {
  onPress: () => void;
  onLongPress?: () => void;
  /** Defined only while the host selects requests. */
  isSelected?: boolean;
}

function StatusBadge({ entry, status }: EntryProps) {
  const { t } = useTranslation('inbox');
  const [firstResponse] = entry.responses;

  if (entry.unread_count > 0) {
    return <Badge tone="info" label={t('card.messages', { count: entry.unread_count })} />;
  }
  if (status === 'new') return <Badge tone="accent" label={t('card.new')} />;
  if (entry.place_count > 1 && entry.offer_count > 0) {
    return <Badge tone="success" label={t('card.offers', { count: entry.offer_count })} />;
  }
  return firstResponse && <OutcomeBadge response={firstResponse} currency={entry.request} />;
}

function PlacesRow({ entry, status }: EntryProps) {
  const { t } = useTranslation('inbox');
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const deadline = entry.request.expires_at;
  const isUrgent = isDeadlineUrgent(deadline, now);
  const { place_count: placeCount, pending_count: pendingCount, responses } = entry;
  const isPartlyAnswered = pendingCount > 0 && pendingCount < placeCount;
  const label =
    placeCount === 1 ? responses[0]?.place.name : t('card.places', { count: placeCount });
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-row">
        {responses.slice(0, MAX_PICTURE_COUNT).map(({ place }, index) => (
          <View
            key={place.id}
            className={`rounded-tile border-2 border-card ${index > 0 ? '-ml-7' : '-ml-0.5'}`}
          >
            <PlacePicture place={place} className="h-9 w-9 rounded-[10px]" />
          </View>
        ))}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className={hasLargeText ? 'w-full' : 'min-w-24 flex-1'}>
          <Text numberOfLines={1}>{label}</Text>
          <Text
            variant={isUrgent ? 'captionStrong' : 'caption'}
            color={isUrgent ? 'warning' : 'muted'}
          >
            {joinDetails(
              isPartlyAnswered && t('card.pending', { count: pendingCount }),
              formatDeadline(deadline, now),
            )}
          </Text>
        </View>
        <StatusBadge entry={entry} status={status} />
      </View>
    </View>
  );
}

function RequestFacts({ entry: { request, responses } }: { entry: InboxRequest }) {
  const distances = responses.map((response) => response.distance_km);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
      <IconText icon={CalendarIcon} text={formatDateRange(request.check_in, request.check_out)} />
      <IconText icon={Users} text={formatPartyShort(request)} />
      {distances.length > 0 && (
        <IconText icon={MapPin} text={formatDistance(Math.min(...distances))} />
      )}
    </View>
  );
}

export function InboxCard({ entry, status, isSelected, ...pressProps }: InboxCardProps) {
  const { t } = useTranslation('common');
  const { request, traveller } = entry;
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable role={isSelecting ? 'checkbox' : 'button'} aria-checked={isSelected} {...pressProps}>
      <Card selected={isSelected} className="gap-3">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {isSelecting ? (
            <View className="h-11 w-11 items-center justify-center">
              <Checkbox checked={isSelected} />
            </View>
          ) : (
            <Avatar name={traveller.display_name} />
          )}
          <View className="min-w-24 flex-1">
            <Text variant="subheading" numberOfLines={1}>
              {traveller.display_name}
            </Text>
            <GuestRating guest={traveller} />
          </View>
          <View className="ml-auto max-w-full items-end">
            <Text variant="heading" className="text-right">
              {formatMoney(request.budget_minor, request)}
            </Text>
            <Text variant="caption" color="muted" className="text-right">
              {t('total', { amount: formatMoney(request.total_minor, request) })}
            </Text>
          </View>
        </View>
        <RequestFacts entry={entry} />
        <Divider />
        <PlacesRow entry={entry} status={status} />
      </Card>
    </Touchable>
  );
}
