import {
  getLatestDate,
  getPeriod,
  listCalendarWeeks,
  listMonthStartDates,
  listPeriodDates,
  listYears,
} from './historyPeriod';

test.each([
  ['day', '2027-01-13', 1, '2027-01-13', '2027-01-13'],
  ['week', '2027-01-13', 1, '2027-01-11', '2027-01-17'],
  ['week', '2027-01-17', 1, '2027-01-11', '2027-01-17'],
  ['week', '2027-01-17', 0, '2027-01-17', '2027-01-23'],
  ['week', '2027-01-15', 6, '2027-01-09', '2027-01-15'],
  ['week', '2027-01-01', 1, '2026-12-28', '2027-01-03'],
  ['month', '2027-02-14', 1, '2027-02-01', '2027-02-28'],
  ['month', '2028-02-29', 1, '2028-02-01', '2028-02-29'],
])('the %s of %s with first weekday %i is %s to %s', (unit, date, weekday, startDate, endDate) => {
  expect(getPeriod(unit, date, weekday)).toEqual({ unit, startDate, endDate });
});

test('lists 31 dates for a month with a daylight saving change', () => {
  expect(listPeriodDates(getPeriod('month', '2027-03-28', 1))).toHaveLength(31);
});

test.each([
  ['2027-02-01', 1, 4],
  ['2027-02-01', 0, 5],
  ['2027-01-01', 0, 6],
])('the calendar of %s with first weekday %i has %i rows', (date, firstWeekday, rowCount) => {
  const month = getPeriod('month', date, firstWeekday);
  expect(listCalendarWeeks(month, firstWeekday)).toHaveLength(rowCount);
});

test.each([
  [null, '2027-01-13'],
  ['2027-01-02', '2027-01-13'],
  ['2027-01-15', '2027-01-15'],
])('the latest date on 2027-01-13 with the last practice on %s is %s', (lastDate, expected) => {
  expect(getLatestDate('2027-01-13', lastDate)).toBe(expected);
});

test('lists each year once, newest first', () => {
  expect(listYears(['2019-05-01', '2027-01-13', '2019-06-01'])).toEqual([2027, 2019]);
});

test('lists the months of a year from January to December', () => {
  const startDates = listMonthStartDates(2019);
  expect([startDates[0], startDates.at(-1)]).toEqual(['2019-01-01', '2019-12-01']);
});
