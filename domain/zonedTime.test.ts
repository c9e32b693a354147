import { getInstantMs, getLocalDateTime } from './zonedTime';

test.each([
  ['Europe/London', '2027-01-11', '00:30'],
  ['America/Los_Angeles', '2027-01-10', '16:30'],
  ['Asia/Kathmandu', '2027-01-11', '06:15'],
  ['Pacific/Kiritimati', '2027-01-11', '14:30'],
])('reads one instant on the wall clock of %s', (timeZone, localDate, localTime) => {
  expect(getLocalDateTime(Date.parse('2027-01-11T00:30:45Z'), timeZone)).toEqual({
    localDate,
    localTime,
  });
});

test.each([
  ['an ordinary time', '2027-01-11', '20:00', '2027-01-11T19:00:00.000Z'],
  ['a time with seconds', '2027-07-01', '06:05:09', '2027-07-01T04:05:09.000Z'],
  ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('finds the instant of %s in Berlin', (_description, localDate, time, expectedIsoText) => {
  expect(new Date(getInstantMs(localDate, time, 'Europe/Berlin')).toISOString()).toBe(
    expectedIsoText,
  );
});
