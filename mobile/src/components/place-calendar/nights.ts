import { addDays, listDates, type CalendarDate, type DateRange } from '@/lib/dates';
import type { BlockReason, PlaceCalendar } from '@/services/place-calendar';
import type { Tone } from '@/theme';

export type NightStatus = BlockReason | 'conflict';
type ReasonsByNight = Map<CalendarDate, BlockReason[]>;

export const STATUS_TONES: Record<NightStatus, Tone> = {
  host: 'neutral',
  booking: 'success',
  feed: 'info',
  conflict: 'danger',
};

/** Consecutive nights that are unavailable for one reason. */
export interface Period {
  reason: BlockReason;
  firstNight: CalendarDate;
  lastNight: CalendarDate;
  booking?: PlaceCalendar['bookings'][number];
}

export function groupReasonsByNight(calendar: PlaceCalendar): ReasonsByNight {
  const reasonsByNight: ReasonsByNight = new Map();
  for (const { date, reason } of calendar.blocked_dates) {
    reasonsByNight.set(date, [...(reasonsByNight.get(date) ?? []), reason]);
  }
  return reasonsByNight;
}

/** Returns the one status to draw for a night, which several sources can block at once. */
export function getNightStatus(reasons: BlockReason[] = []): NightStatus | undefined {
  if (reasons.includes('booking')) return reasons.includes('feed') ? 'conflict' : 'booking';
  return reasons.includes('host') ? 'host' : reasons[0];
}

/** Splits the nights of `range`, which includes both ends, by what the host can do with them. */
export function describeSelection({ start, end }: DateRange, reasonsByNight: ReasonsByNight) {
  const nights = start ? listDates(start, end ?? start) : [];
  const hasReason = (night: CalendarDate, reason: BlockReason) =>
    reasonsByNight.get(night)?.includes(reason) ?? false;
  return {
    nights,
    blockableNights: nights.filter(
      (night) => !hasReason(night, 'host') && !hasReason(night, 'booking'),
    ),
    freeableNights: nights.filter((night) => hasReason(night, 'host')),
    hasBookedNight: nights.some((night) => hasReason(night, 'booking')),
    hasImportedNight: nights.some((night) => hasReason(night, 'feed')),
  };
}

export type NightSelection = ReturnType<typeof describeSelection>;

function listBlockPeriods(calendar: PlaceCalendar, reason: BlockReason): Period[] {
  const periods: Period[] = [];
  for (const { date } of calendar.blocked_dates.filter((block) => block.reason === reason)) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod && addDays(lastPeriod.lastNight, 1) === date) lastPeriod.lastNight = date;
    else periods.push({ reason, firstNight: date, lastNight: date });
  }
  return periods;
}

/** Returns the periods with a night from `start` up to, but not including, `end`, in date order. */
export function listPeriods(calendar: PlaceCalendar, start: CalendarDate, end: CalendarDate) {
  const bookingPeriods = calendar.bookings.map((booking): Period => ({
    reason: 'booking',
    firstNight: booking.check_in,
    lastNight: addDays(booking.check_out, -1),
    booking,
  }));
  return [
    ...bookingPeriods,
    ...listBlockPeriods(calendar, 'host'),
    ...listBlockPeriods(calendar, 'feed'),
  ]
    .filter(({ firstNight, lastNight }) => firstNight < end && lastNight >= start)
    .sort((first, second) => first.firstNight.localeCompare(second.firstNight));
}
