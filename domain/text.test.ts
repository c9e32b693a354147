import { formatDuration, formatLength, formatTimeOfDay } from './text';

test.each([
  [0, '0:00'],
  [0.1, '0:01'],
  [59.5, '1:00'],
  [76, '1:16'],
  [3600, '60:00'],
])('formats a countdown of %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [300, '5 min'],
  [190, '3:10'],
])('formats a plan of %d s as %s', (durationSec, expectedText) => {
  expect(formatLength(durationSec)).toBe(expectedText);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['20:00', false, '8:00 PM'],
  ['20:00', true, '20:00'],
])('formats %s with uses24HourClock %s as %s', (localTime, uses24HourClock, expectedText) => {
  expect(formatTimeOfDay(localTime, uses24HourClock)).toBe(expectedText);
});
