import { getCalendars } from 'expo-localization';
import { createClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('reads the time zone again on every call', () => {
  const clock = createClock();
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'Europe/London' }])
    .mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }]);
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Europe/London',
    'America/Los_Angeles',
  ]);
});

test('converts the library’s Monday (2) to weekday 1', () => {
  getCalendars.mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }]);
  expect(createClock().getCalendarPreferences()).toEqual({
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

test('calls a listener at the start of each minute until it is removed', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T23:58:45Z') });
  const callTimes = [];
  const unsubscribe = createClock().addMinuteListener(() =>
    callTimes.push(new Date().toISOString()),
  );
  jest.advanceTimersByTime(80_000);
  unsubscribe();
  jest.advanceTimersByTime(120_000);
  expect(callTimes).toEqual(['2027-01-11T23:59:00.000Z', '2027-01-12T00:00:00.000Z']);
});
