import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { Badge, Text } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/services/types';

import { formatRequestDates, type RequestProps } from './request-text';

const BOOKING_TONES = { confirmed: 'success', completed: 'neutral', cancelled: 'danger' } as const;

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
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5">
          <Badge tone={BOOKING_TONES[booking.state]} label={t(`bookingStates.${booking.state}`)} />
          <Text variant="label">
            {t('total', { amount: formatMoney(booking.total_minor, request) })}
          </Text>
        </View>
      </View>
    </View>
  );
}
