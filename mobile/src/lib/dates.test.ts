import {
  addDays,
  countNights,
  formatDateRange,
  formatWeekdayRange,
  getMonthStart,
  getToday,
  listDates,
  selectRangeDate,
  toCalendarDate,
  toLocalNoon,
  type DateRange,
} from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-01T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('getToday', () => {
  it.each([
    ['Pacific/Kiritimati', '2027-06-02'],
    ['Europe/Lisbon', '2027-06-01'],
    ['Etc/GMT+12', '2027-06-01'],
  ])('returns the day in %s', (timeZone, expected) => {
    expect(getToday(timeZone)).toBe(expected);
  });
});

describe('calendar arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts nights across a daylight saving change', () => {
    expect(countNights('2027-03-27', '2027-03-29')).toBe(2);
  });

  it('lists both ends of a range', () => {
    expect(listDates('2027-12-31', '2028-01-01')).toEqual(['2027-12-31', '2028-01-01']);
  });

  it('moves from the 31st to the start of a shorter month', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });

  it('keeps the day through a local Date', () => {
    expect(toCalendarDate(toLocalNoon('2027-07-10'))).toBe('2027-07-10');
  });
});

describe('selectRangeDate', () => {
  function selectDates(...dates: string[]) {
    return dates.reduce<DateRange>(selectRangeDate, { start: null, end: null });
  }

  it('ends the range on a later day', () => {
    expect(selectDates('2027-07-10', '2027-07-12')).toEqual({
      start: '2027-07-10',
      end: '2027-07-12',
    });
  });

  it('starts a new range on the third tap', () => {
    expect(selectDates('2027-07-10', '2027-07-12', '2027-07-20')).toEqual({
      start: '2027-07-20',
      end: null,
    });
  });

  it.each(['2027-07-08', '2027-07-10'])('restarts at %s, which is not after the start', (date) => {
    expect(selectDates('2027-07-10', date)).toEqual({ start: date, end: null });
  });
});

describe('range formats', () => {
  it.each([
    ['2027-03-12', '2027-03-15', '12–15 Mar'],
    ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr'],
    ['2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
    ['2027-03-12', '2027-03-12', '12 Mar'],
  ])('formats %s to %s as %s', (start, end, expected) => {
    expect(formatDateRange(start, end)).toBe(expected);
  });

  it('names the month once in a weekday range', () => {
    expect(formatWeekdayRange('2027-03-12', '2027-03-15')).toBe('Fri 12 – Mon 15 Mar');
  });
});
