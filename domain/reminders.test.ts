import { getReminderInstants } from './reminders';

function listReminders(now, skippedDates = []) {
  return getReminderInstants(Date.parse(now), 'Europe/Berlin', skippedDates).map((instantMs) =>
    new Date(instantMs).toISOString(),
  );
}

test('keeps 20:00 local time in Berlin when summer time begins on 28 March 2027', () => {
  expect(listReminders('2027-03-27T08:00Z').slice(0, 2)).toEqual([
    '2027-03-27T19:00:00.000Z',
    '2027-03-28T18:00:00.000Z',
  ]);
});

test.each(['2027-01-11T08:00Z', '2027-01-11T21:00Z'])('covers 30 days from %s', (now) => {
  expect(listReminders(now)).toHaveLength(30);
});

test('starts tomorrow once 20:00 has passed', () => {
  expect(listReminders('2027-01-11T19:00Z')[0]).toBe('2027-01-12T19:00:00.000Z');
});

test('leaves out a skipped date', () => {
  expect(listReminders('2027-01-11T08:00Z', ['2027-01-11'])[0]).toBe('2027-01-12T19:00:00.000Z');
});
