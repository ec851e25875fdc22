import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { Badge, Card, IconButton, Rating, Skeleton, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/text';
import type { OwnPlaceSummary } from '@/services/places';

const STATUS_TONES = { active: 'success', paused: 'warning', hidden: 'danger' } as const;

interface PlaceProps {
  place: OwnPlaceSummary;
}

function getStatus({ is_hidden: isHidden, active }: OwnPlaceSummary) {
  if (isHidden) return 'hidden';
  return active ? 'active' : 'paused';
}

function StatusBadge({ place }: PlaceProps) {
  const { t } = useTranslation('places');
  const status = getStatus(place);
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

function CalendarButton({ place }: PlaceProps) {
  const { t } = useTranslation('places');
  return (
    <IconButton
      icon={CalendarDays}
      label={t('list.openCalendar', { name: place.name })}
      onPress={() => router.push(`/places/${place.id}/calendar`)}
    />
  );
}

export function PlaceCard({ place }: PlaceProps) {
  const { t } = useTranslation(['places', 'common']);
  const details = joinDetails(
    t(`common:placeTypes.${place.place_type}`),
    t('list.sleeps', { count: place.max_guests }),
    place.city_name,
  );
  return (
    <Card padded={false}>
      <Touchable onPress={() => router.push(`/places/${place.id}`)}>
        <PlacePicture place={place} className="h-40" />
        <View className="gap-0.5 py-3.5 pl-4 pr-[72px]">
          <Text variant="subheading" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
          <Rating average={place.rating_avg} count={place.rating_count} />
        </View>
        <View className="absolute left-3 top-3">
          <StatusBadge place={place} />
        </View>
      </Touchable>
      <View className="absolute bottom-6 right-4">
        <CalendarButton place={place} />
      </View>
    </Card>
  );
}

/** The dense form, for a host with many places. The address tells similar rooms apart. */
export function PlaceRow({ place }: PlaceProps) {
  return (
    <Card padded={false} className="flex-row items-center pr-3">
      <Touchable
        className="flex-1 flex-row items-center gap-3 p-3"
        onPress={() => router.push(`/places/${place.id}`)}
      >
        <PlacePicture place={place} className="h-[72px] w-[72px] rounded-tile" />
        <View className="flex-1 gap-1">
          <Text variant="label" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {place.address}
          </Text>
          <StatusBadge place={place} />
        </View>
      </Touchable>
      <CalendarButton place={place} />
    </Card>
  );
}

export function PlaceCardSkeleton() {
  return (
    <Card padded={false}>
      <Skeleton className="h-40 rounded-none" />
      <View className="gap-2 p-4">
        <Skeleton className="h-5 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
        <Skeleton className="h-3 w-1/4" />
      </View>
    </Card>
  );
}
