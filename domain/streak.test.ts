import { addDays } from './localDate';
import { findNewMilestone, getHighestMilestone, getStreak } from './streak';

const createRun = (startDate, dayCount) => ({
  startDate,
  endDate: addDays(startDate, dayCount - 1),
  dayCount,
});

test.each([
  ['on the day of the last practice', '2027-01-11', 3],
  ['through the day after', '2027-01-12', 3],
  ['on the second day after', '2027-01-13', 0],
  ['after a flight west to an earlier date', '2027-01-10', 3],
])('counts the current streak %s', (_description, today, expectedCurrent) => {
  expect(getStreak([createRun('2027-01-09', 3)], today).current).toBe(expectedCurrent);
});

test('ignores a session that a wrong clock dated far ahead', () => {
  expect(
    getStreak([createRun('2027-01-09', 3), createRun('2031-01-01', 1)], '2027-01-11').current,
  ).toBe(3);
});

test.each([
  [2, 0],
  [3, 3],
  [6, 3],
  [21, 21],
  [49, 30],
  [50, 50],
  [99, 50],
  [100, 100],
  [150, 150],
  [365, 350],
])('gives %d days the highest milestone %d', (dayCount, expectedMilestone) => {
  expect(getHighestMilestone(dayCount)).toBe(expectedMilestone);
});

test('finds each milestone of a growing run on its own day only', () => {
  const runs = Array.from({ length: 210 }, (_, index) => createRun('2027-01-01', index + 1));
  const milestoneDays = runs
    .filter((run) => findNewMilestone(run, run.endDate, []) !== null)
    .map((run) => run.dayCount);
  expect(milestoneDays).toEqual([3, 7, 14, 21, 30, 50, 100, 150, 200]);
});

test('finds only the highest milestone when a day joins two runs', () => {
  expect(findNewMilestone(createRun('2027-01-01', 23), '2027-01-12', [])).toBe(21);
});

test('finds no milestone that was celebrated in the run', () => {
  expect(findNewMilestone(createRun('2027-01-01', 3), '2027-01-03', [3])).toBeNull();
});

test('finds no milestone for a day outside the run', () => {
  expect(findNewMilestone(createRun('2027-01-05', 3), '2027-01-01', [])).toBeNull();
});
