import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { i18n } from '@/locales/i18n';

dayjs.extend(utc);

/** A day as `YYYY-MM-DD`. It has no time zone, and two of them compare as strings. */
export type CalendarDate = string;

export interface DateRange {
  start: CalendarDate | null;
  end: CalendarDate | null;
}

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

// UTC has no daylight saving time, so the device's zone cannot shift or skip a day.
function parseDate(date: CalendarDate) {
  return dayjs.utc(date);
}

/** Returns the day that `localDate` falls on in the device's time zone. */
export function toCalendarDate(localDate: Date): CalendarDate {
  return dayjs(localDate).format(CALENDAR_DATE_FORMAT);
}

/** Returns noon of `date` in the device's time zone, for libraries that take a `Date`. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(`${date}T12:00:00`).toDate();
}

/** Returns the current day in the IANA `timeZone`, or in the device's zone without one. */
export function getToday(timeZone?: string): CalendarDate {
  const now = new Date();
  if (!timeZone) return toCalendarDate(now);
  // dayjs's timezone plugin needs `formatToParts`, which is unreliable in Hermes on iOS.
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(now)
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns the first day of the month that lies `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return parseDate(date).startOf('month').add(monthOffset, 'month').format(CALENDAR_DATE_FORMAT);
}

export function countNights(checkIn: CalendarDate, checkOut: CalendarDate): number {
  return parseDate(checkOut).diff(parseDate(checkIn), 'day');
}

/** Lists every day from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: CalendarDate, lastDate: CalendarDate): CalendarDate[] {
  const length = countNights(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Returns the range after a tap on `date`: it ends an open range, or else starts a new one. */
export function selectRangeDate({ start, end }: DateRange, date: CalendarDate): DateRange {
  const endsOpenRange = start !== null && end === null && date > start;
  return endsOpenRange ? { start, end: date } : { start: date, end: null };
}

/** Returns "12 Mar". */
export function formatDate(date: CalendarDate): string {
  return parseDate(date).format('D MMM');
}

/** Returns "Fri 12 Mar". */
export function formatWeekdayDate(date: CalendarDate): string {
  return parseDate(date).format('ddd D MMM');
}

/** Returns "12 March 2027". */
export function formatFullDate(date: CalendarDate): string {
  return parseDate(date).format('D MMMM YYYY');
}

/** Returns "March 2027". */
export function formatMonth(date: CalendarDate): string {
  return parseDate(date).format('MMMM YYYY');
}

function isSameMonth(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return getMonthStart(firstDate) === getMonthStart(secondDate);
}

function formatYearSuffix(date: CalendarDate): string {
  const year = parseDate(date).year();
  return year === dayjs().year() ? '' : ` ${year}`;
}

/** Returns "12–15 Mar" or "30 Mar – 2 Apr", with the year unless `end` is in the current one. */
export function formatDateRange(start: CalendarDate, end: CalendarDate): string {
  const endText = formatDate(end) + formatYearSuffix(end);
  if (start === end) return endText;
  return isSameMonth(start, end)
    ? `${parseDate(start).date()}–${endText}`
    : `${formatDate(start)} – ${endText}`;
}

/** Returns "Fri 12 – Mon 15 Mar", with the year unless `end` is in the current one. */
export function formatWeekdayRange(start: CalendarDate, end: CalendarDate): string {
  const startText = isSameMonth(start, end)
    ? parseDate(start).format('ddd D')
    : formatWeekdayDate(start);
  return `${startText} – ${formatWeekdayDate(end)}${formatYearSuffix(end)}`;
}

export function formatNights(nightCount: number): string {
  return i18n.t('common:nights', { count: nightCount });
}

/** Drops the seconds of an `HH:mm:ss` time of day. */
export function formatClockTime(time: string): string {
  return time.slice(0, 5);
}
