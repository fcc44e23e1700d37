import { formatClock, formatDay, formatDuration } from '@/constants/format/times';

test.each([
  [999, '00:00'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
  [43_199_000, '11:59:59'],
])('%i ms is formatted as %s', (duration, expected) => {
  expect(formatDuration(duration)).toBe(expected);
});

test.each([
  ['utc', '02:30Z'],
  ['local', '21:30'],
] as const)('a clock time in %s rounds down to %s', (zone, expected) => {
  // 02:30 does not exist in the local zone on this date, which must not affect UTC.
  expect(formatClock(Date.parse('2027-03-14T02:30:59Z'), zone)).toBe(expected);
});

test.each([
  ['utc', 'Wednesday 13 January 2027'],
  ['local', 'Tuesday 12 January 2027'],
] as const)('the day in %s is %s', (zone, expected) => {
  expect(formatDay(Date.parse('2027-01-13T01:00Z'), zone)).toBe(expected);
});
