import dayjs from 'dayjs';

import { i18n } from '@/locales/i18n';

// Callers pass `now` from `useNow`: React Compiler would cache a time that is read in here.

/** An ISO 8601 timestamp. These functions show it in the device's time zone. */
type Instant = string;

const DEADLINE_IN_HOURS_LIMIT = 48;
const URGENT_DEADLINE_HOURS = 24;

/** Returns "14:02". */
export function formatTime(instant: Instant): string {
  return dayjs(instant).format('HH:mm');
}

/** Returns "March 2027". */
export function formatMonthYear(instant: Instant): string {
  return dayjs(instant).format('MMMM YYYY');
}

/** Returns "Today", "Yesterday", "Fri 12 Mar", or "12 Mar 2026" in another year. */
export function formatDayLabel(instant: Instant, now: Date): string {
  const day = dayjs(instant);
  if (day.isSame(now, 'day')) return i18n.t('common:time.today');
  if (day.add(1, 'day').isSame(now, 'day')) return i18n.t('common:time.yesterday');
  return day.format(day.isSame(now, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

/** Returns "Just now", "5 min ago" or "3 h ago" within 24 hours, and the day after that. */
export function formatRelativeTime(instant: Instant, now: Date): string {
  const minuteCount = dayjs(now).diff(instant, 'minute');
  const hourCount = dayjs(now).diff(instant, 'hour');
  if (minuteCount < 1) return i18n.t('common:time.justNow');
  if (hourCount < 1) return i18n.t('common:time.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('common:time.hoursAgo', { count: hourCount });
  return formatDayLabel(instant, now);
}

/** Returns the fractional hours from `now` to `instant`, negative once it has passed. */
export function getHoursUntil(instant: Instant, now: Date): number {
  return dayjs(instant).diff(now, 'hour', true);
}

export function isDeadlineUrgent(deadline: Instant, now: Date): boolean {
  return getHoursUntil(deadline, now) < URGENT_DEADLINE_HOURS;
}

/** Returns "Closes in 9 h". It rounds down, so it never promises more time than is left. */
export function formatDeadline(deadline: Instant, now: Date): string {
  const hoursLeft = getHoursUntil(deadline, now);
  if (hoursLeft <= 0) return i18n.t('common:time.closed');
  if (hoursLeft < 1) {
    const minuteCount = Math.max(1, dayjs(deadline).diff(now, 'minute'));
    return i18n.t('common:time.closesInMinutes', { count: minuteCount });
  }
  if (hoursLeft < DEADLINE_IN_HOURS_LIMIT) {
    return i18n.t('common:time.closesInHours', { count: Math.floor(hoursLeft) });
  }
  return i18n.t('common:time.closesInDays', { count: Math.floor(hoursLeft / 24) });
}
