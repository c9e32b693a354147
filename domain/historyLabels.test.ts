import { describeDay, formatPeriodTitle } from './historyLabels';
import { getPeriod } from './historyPeriod';

const TODAY = '2027-02-17';

test.each([
  ['day', '2027-02-17', 'Today'],
  ['day', '2027-02-16', 'Yesterday'],
  ['day', '2027-02-18', 'Tomorrow'],
  ['day', '2027-02-15', 'Mon, Feb 15'],
  ['day', '2019-03-04', 'Mon, Mar 4, 2019'],
  ['week', '2027-02-21', 'This week'],
  ['week', '2027-02-08', 'Last week'],
  ['week', '2027-02-03', 'Feb 1 – 7'],
  ['week', '2027-01-01', 'Dec 28 – Jan 3'],
  ['week', '2019-04-30', 'Apr 29 – May 5, 2019'],
  ['month', '2027-02-17', 'February 2027'],
])('titles the %s of %s "%s"', (unit, date, expected) => {
  expect(formatPeriodTitle(getPeriod(unit, date, 1), TODAY)).toBe(expected);
});

test.each([
  ['2027-02-17', { minutes: 1, mood: 4 }, 'Today, Wednesday, February 17: 1 minute, mood Calm'],
  ['2027-02-16', { minutes: 20, mood: null }, 'Tuesday, February 16: 20 minutes'],
  ['2026-12-31', undefined, 'Thursday, December 31, 2026: no sessions'],
])('describes %s with %j', (date, summary, expected) => {
  expect(describeDay(date, summary, TODAY)).toBe(expected);
});
