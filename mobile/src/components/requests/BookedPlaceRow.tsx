import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingBadge } from '@/components/bookings/BookingBadge';
import { PlacePicture } from '@/components/illustrations';
import { Text } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/services/types';

import { formatRequestDates, type RequestProps } from './request-text';

export interface BookedRequestProps extends RequestProps {
  booking: Schemas['RequestBooking'];
}

export function BookedPlaceRow({ request, booking }: BookedRequestProps) {
  const { t } = useTranslation('common');
  return (
    <View className="flex-row items-center gap-3">
      <PlacePicture place={booking.place} className="h-[76px] w-[76px] rounded-tile" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {booking.place.name}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(request.city_name, formatRequestDates(request))}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pt-1">
          <BookingBadge booking={booking} />
          <Text variant="label">
            {t('total', { amount: formatMoney(booking.total_minor, request) })}
          </Text>
        </View>
      </View>
    </View>
  );
}
