import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader, Text } from '@/components/ui';
import {
  countNights,
  formatDate,
  formatDateRange,
  formatMonth,
  formatNights,
  getMonthStart,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { PlaceCalendar } from '@/services/place-calendar';

import { listPeriods, STATUS_TONES, type Period } from './nights';

const REASON_ICONS = { host: Ban, booking: CalendarCheck, feed: CalendarSync };

interface MonthPeriodsProps {
  placeId: string;
  calendar: PlaceCalendar;
  month: CalendarDate;
  onSelectRange: (range: DateRange) => void;
}

/** States in words what the calendar shows in colour, which a screen reader cannot convey. */
export function MonthPeriods({ placeId, calendar, month, onSelectRange }: MonthPeriodsProps) {
  const { t } = useTranslation('places');
  const periods = listPeriods(calendar, month, getMonthStart(month, 1));

  function openPeriod({ reason, booking, firstNight, lastNight }: Period) {
    if (booking) router.push(`/bookings/${booking.id}`);
    else if (reason === 'feed') router.push(`/places/${placeId}/calendar-sync`);
    else onSelectRange({ start: firstNight, end: lastNight });
  }

  function describePeriod({ reason, booking, firstNight, lastNight }: Period) {
    return joinDetails(
      formatNights(countNights(firstNight, lastNight) + 1),
      booking
        ? t('calendar.bookedBy', {
            name: booking.traveller_name,
            checkOut: formatDate(booking.check_out),
          })
        : t(`calendar.reasons.${reason}`),
    );
  }

  if (periods.length === 0) {
    return (
      <Text color="muted" className="py-2 text-center">
        {t('calendar.monthFree')}
      </Text>
    );
  }
  return (
    <>
      <SectionHeader title={t('calendar.monthTitle', { month: formatMonth(month) })} />
      <ListGroup>
        {periods.map((period) => (
          <ListRow
            key={`${period.reason}-${period.firstNight}`}
            icon={REASON_ICONS[period.reason]}
            tone={STATUS_TONES[period.reason]}
            title={formatDateRange(period.firstNight, period.lastNight)}
            subtitle={describePeriod(period)}
            onPress={() => openPeriod(period)}
          />
        ))}
      </ListGroup>
    </>
  );
}
