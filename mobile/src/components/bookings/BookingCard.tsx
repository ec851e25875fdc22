import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceCover, PlacePicture } from '@/components/illustrations';
import { Badge, Card, Text } from '@/components/ui';
import { formatDateRange, formatNights, formatWeekdayRange } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatPartyShort } from '@/lib/party';
import { joinDetails } from '@/lib/text';
import type { BookingSummary } from '@/services/bookings';

import { BookingBadge } from './BookingBadge';

interface BookingCardProps {
  booking: BookingSummary;
}

function openBooking({ id }: BookingSummary) {
  router.push(`/bookings/${id}`);
}

/** A traveller's confirmed trip, picture first. */
export function TripCard({ booking }: BookingCardProps) {
  const { t } = useTranslation('common');
  return (
    <Card padded={false} onPress={() => openBooking(booking)}>
      <PlaceCover
        placeId={booking.place.id}
        placeType={booking.place.place_type}
        photoUrl={booking.place.cover_photo?.large_url}
        className="aspect-[7/3]"
      />
      <View className="absolute left-3 top-3">
        <BookingBadge booking={booking} />
      </View>
      <View className="gap-0.5 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {booking.place.name}
          </Text>
          <Text variant="label">
            {t('total', { amount: formatMoney(booking.total_minor, booking) })}
          </Text>
        </View>
        <Text color="muted">{formatWeekdayRange(booking.check_in, booking.check_out)}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            booking.city_name,
            formatNights(booking.night_count),
            formatPartyShort(booking),
          )}
        </Text>
      </View>
    </Card>
  );
}

export function BookingCard({ booking }: BookingCardProps) {
  const { t } = useTranslation(['bookings', 'common']);
  const isHost = booking.role === 'host';
  const dates = formatDateRange(booking.check_in, booking.check_out);
  return (
    <Card onPress={() => openBooking(booking)} className="flex-row items-center gap-3 p-3">
      <PlacePicture place={booking.place} className="h-[76px] w-[76px] rounded-tile" />
      <View className="flex-1 gap-0.5 pr-1">
        <Text variant="label" numberOfLines={2}>
          {isHost ? booking.traveller.display_name : booking.place.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {isHost ? joinDetails(dates, booking.place.name) : joinDetails(booking.city_name, dates)}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {booking.allowed_actions.includes('review') ? (
            <Badge tone="accent" label={t('awaitingReview')} />
          ) : (
            <BookingBadge booking={booking} />
          )}
          <Text variant="label" color={booking.state === 'cancelled' ? 'muted' : 'foreground'}>
            {t('common:total', { amount: formatMoney(booking.total_minor, booking) })}
          </Text>
        </View>
      </View>
    </Card>
  );
}
