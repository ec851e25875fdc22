import { formatDeadline, formatRelativeTime } from './instants';

// Timestamps without an offset are in the device's zone, so these hold in any zone.
const NOW = new Date('2027-06-10T12:00:00');

describe('formatRelativeTime', () => {
  it.each([
    ['2027-06-10T12:00:30', 'Just now'],
    ['2027-06-10T11:55:00', '5 min ago'],
    ['2027-06-10T09:00:00', '3 h ago'],
    ['2027-06-09T08:00:00', 'Yesterday'],
    ['2027-06-04T08:00:00', 'Fri 4 Jun'],
    ['2026-06-04T08:00:00', '4 Jun 2026'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatRelativeTime(instant, NOW)).toBe(expected);
  });
});

describe('formatDeadline', () => {
  it.each([
    ['2027-06-10T12:00:00', 'Closed'],
    ['2027-06-10T12:00:20', 'Closes in 1 min'],
    ['2027-06-10T12:45:00', 'Closes in 45 min'],
    ['2027-06-10T21:59:00', 'Closes in 9 h'],
    ['2027-06-13T18:00:00', 'Closes in 3 days'],
  ])('formats %s as %s', (deadline, expected) => {
    expect(formatDeadline(deadline, NOW)).toBe(expected);
  });
});
