import CalendarX from 'lucide-react-native/icons/calendar-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, DateTile, Divider, Icon, Notice, Text } from '@/components/ui';
import { formatClockTime, formatNights, formatWeekdayDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatParty } from '@/lib/party';
import { joinDetails } from '@/lib/text';
import type { Booking } from '@/services/bookings';

import { getOtherSide } from './booking-display';
import { BookingBadge } from './BookingBadge';
import { GuestRating } from './GuestRating';

interface SectionProps {
  booking: Booking;
}

export function BookingHeading({ booking }: SectionProps) {
  const { t } = useTranslation('bookings');
  const hostText = t('detail.hostedBy', { name: booking.host.display_name });
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="shrink grow basis-3/5">
        <Text role="heading" variant="heading">
          {booking.place.name}
        </Text>
        <Text color="muted">
          {joinDetails(booking.role === 'traveller' && hostText, formatParty(booking))}
        </Text>
      </View>
      <BookingBadge booking={booking} />
    </View>
  );
}

export function StayDates({ booking }: SectionProps) {
  const { t } = useTranslation('common');
  return (
    <View className="flex-row gap-2">
      <DateTile
        surface="card"
        label={joinDetails(t('checkIn'), formatClockTime(booking.check_in_time))}
        value={formatWeekdayDate(booking.check_in)}
      />
      <DateTile
        surface="card"
        label={joinDetails(t('checkOut'), formatClockTime(booking.check_out_time))}
        value={formatWeekdayDate(booking.check_out)}
      />
    </View>
  );
}

export function CancellationNotice({ booking }: SectionProps) {
  const { t } = useTranslation('bookings');
  const reason = booking.cancellation_reason;
  return (
    <Notice
      tone="danger"
      icon={CalendarX}
      title={t(booking.cancelled_by === booking.role ? 'cancelled.byYou' : 'cancelled.byOther', {
        name: getOtherSide(booking).display_name,
      })}
      message={reason ? t('cancelled.reason', { reason }) : t('cancelled.noReason')}
    />
  );
}

export function GuestCard({ booking }: SectionProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={booking.traveller.display_name} />
        <View className="flex-1">
          <Text variant="label">{booking.traveller.display_name}</Text>
          <GuestRating guest={booking.traveller} />
        </View>
      </View>
      {booking.note ? <Text>{booking.note}</Text> : null}
    </Card>
  );
}

export function ArrivalCard({ instructions }: { instructions: string }) {
  const { t } = useTranslation('bookings');
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={KeyRound} size={18} color="accent" />
        <Text role="heading" variant="label" className="flex-1">
          {t('detail.arrival')}
        </Text>
      </View>
      <Text selectable>{instructions}</Text>
    </Card>
  );
}

export function PriceCard({ booking }: SectionProps) {
  const { t } = useTranslation(['bookings', 'common']);
  const nights = formatNights(booking.night_count);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="subheading">{t('detail.totalFor', { nights })}</Text>
          <Text variant="caption" color="muted">
            {t('common:perNight', { amount: formatMoney(booking.nightly_minor, booking) })}
          </Text>
        </View>
        <Text variant="heading">{formatMoney(booking.total_minor, booking)}</Text>
      </View>
      <Divider />
      <Text variant="caption" color="muted">
        {booking.state === 'cancelled'
          ? t('detail.nothingToSettle')
          : t(`detail.settled.${booking.role}`)}
      </Text>
    </Card>
  );
}
