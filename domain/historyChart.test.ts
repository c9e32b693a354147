import { createChartBars, describeChart } from './historyChart';
import { getPeriod } from './historyPeriod';

const TODAY = '2027-01-13';

function createBars(
  unit,
  { days = [], hours = [], firstWeekday = 1, uses24HourClock = false } = {},
) {
  const history = { period: getPeriod(unit, TODAY, firstWeekday), days, hours, sessions: [] };
  return createChartBars(history, TODAY, uses24HourClock);
}

test.each([
  ['day', {}, ['12 AM', '6 AM', '12 PM', '6 PM']],
  ['day', { uses24HourClock: true }, ['00:00', '06:00', '12:00', '18:00']],
  ['week', {}, ['M', 'T', 'W', 'T', 'F', 'S', 'S']],
  ['week', { firstWeekday: 0 }, ['S', 'M', 'T', 'W', 'T', 'F', 'S']],
  ['month', {}, ['1', '8', '15', '22', '29']],
])('labels the axis of a %s with %j', (unit, options, expected) => {
  expect(createBars(unit, options).flatMap((bar) => bar.axisLabel ?? [])).toEqual(expected);
});

test('gives days without practice a bar of 0 minutes', () => {
  const days = [{ localDate: '2027-01-12', minutes: 15, sessionCount: 1, mood: null }];
  expect(createBars('week', { days }).map((bar) => bar.minutes)).toEqual([0, 15, 0, 0, 0, 0, 0]);
});

test('highlights only today in a week', () => {
  const highlightedIndexes = createBars('week').flatMap((bar, index) =>
    bar.isHighlighted ? [index] : [],
  );
  expect(highlightedIndexes).toEqual([2]);
});

test('lists only the bars with minutes in the text equivalent', () => {
  const hours = [
    { hour: 0, minutes: 1 },
    { hour: 23, minutes: 20 },
  ];
  expect(describeChart(createBars('day', { hours }))).toBe(
    'Minutes chart. 12 AM: 1 minute. 11 PM: 20 minutes.',
  );
});

test('says in the text equivalent that a period is empty', () => {
  expect(describeChart(createBars('month'))).toBe('Minutes chart. No sessions.');
});
