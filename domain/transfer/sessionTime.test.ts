import { getInstantMs } from '../zonedTime';
import { createInstantResolver, formatSessionStart } from './sessionTime';

const YEAR_START_MS = Date.UTC(2027, 0, 1);

afterEach(() => jest.restoreAllMocks());

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'resolves each hour of a year in %s as getInstantMs does',
  (timeZone) => {
    const wallClocksMs = Array.from({ length: 365 * 24 }, (_, hour) => YEAR_START_MS + hour * 36e5);
    const expectedInstantsMs = wallClocksMs.map((wallClockMs) => {
      const [localDate, time] = new Date(wallClockMs).toISOString().split('T');
      return getInstantMs(localDate, time.slice(0, 5), timeZone);
    });
    expect(wallClocksMs.map(createInstantResolver(timeZone))).toEqual(expectedInstantsMs);
  },
);

test('calls Intl twice for any number of times in one week', () => {
  const formatGetter = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  const resolveInstantMs = createInstantResolver('Europe/Berlin');
  for (let minute = 0; minute < 1000; minute += 1) resolveInstantMs(YEAR_START_MS + minute * 6e4);
  expect(formatGetter).toHaveBeenCalledTimes(2);
});

test('formats a start west of UTC with its own offset', () => {
  const startedAt = Date.parse('2027-01-12T03:20:09.250Z');
  expect(formatSessionStart({ startedAt, localDate: '2027-01-11', localTime: '23:50' })).toBe(
    '2027-01-11T23:50:09.250-03:30',
  );
});
