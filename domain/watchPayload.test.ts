import fixture from '../test/fixtures/watch-session.json';
import { parseWatchPayload } from './watchPayload';

const NOW_MS = Date.parse('2027-01-11T09:00Z');

function parseFixture(overrides = {}, nowMs = NOW_MS) {
  return parseWatchPayload(JSON.stringify({ ...fixture, ...overrides }), nowMs);
}

test('reads the fixture as a completed breath session from the watch', () => {
  expect(parseFixture()).toEqual({
    id: fixture.id,
    kind: 'breath',
    refId: 'box',
    title: 'Box breathing',
    startedAt: Date.parse('2027-01-11T06:30:00Z'),
    endedAt: Date.parse('2027-01-11T06:33:12Z'),
    localDate: '2027-01-11',
    localTime: '06:30',
    plannedSec: 192,
    actualSec: 192,
    completed: true,
    source: 'watch',
    soundIds: [],
    healthSynced: true,
    healthSampleId: null,
    plan: null,
  });
});

test('titles a session without a pattern as a silent timer', () => {
  const session = parseFixture({ kind: 'timer', patternId: undefined, patternName: undefined });
  expect(session).toMatchObject({ kind: 'timer', refId: null, title: 'Silent timer' });
});

test('marks a session that ended early as not completed', () => {
  expect(parseFixture({ actualSec: 60 })).toMatchObject({ actualSec: 60, completed: false });
});

test('keeps the report that the watch wrote no health sample', () => {
  expect(parseFixture({ healthSynced: false }).healthSynced).toBe(false);
});

test("keeps the watch's local date when it differs from the UTC date", () => {
  const wallClock = { localDate: '2027-01-10', localTime: '22:30' };
  expect(parseFixture(wallClock)).toMatchObject(wallClock);
});

test('accepts a session that arrives months late', () => {
  expect(parseFixture({}, Date.parse('2027-06-01T00:00Z')).localDate).toBe('2027-01-11');
});

test("accepts a watch clock that is minutes ahead of the phone's", () => {
  expect(parseFixture({}, Date.parse('2027-01-11T06:25Z')).id).toBe(fixture.id);
});

test('rejects a session that ends hours in the future', () => {
  expect(parseFixture({}, Date.parse('2027-01-11T03:00Z'))).toBeNull();
});

test.each(['', '{"version":1', 'null', '[]', '42'])('rejects the text %j', (payload) => {
  expect(parseWatchPayload(payload, NOW_MS)).toBeNull();
});

test.each(Object.keys(fixture))('rejects a breath payload without %s', (key) => {
  expect(parseFixture({ [key]: undefined })).toBeNull();
});

test.each([
  ['another version', { version: 2 }],
  ['an id that is not a UUID', { id: 'session-1' }],
  ['a kind that the watch does not run', { kind: 'guided' }],
  ['59 seconds of practice', { actualSec: 59 }],
  ['more practice than was planned', { actualSec: 193 }],
  ['a fractional duration', { actualSec: 90.5 }],
  ['a plan of two hours', { plannedSec: 7200 }],
  ['a start in 1970', { startedAt: 0, localDate: '1970-01-01', localTime: '00:00' }],
  ['a date that does not exist', { localDate: '2027-02-30' }],
  ['a time that does not exist', { localTime: '24:30' }],
  ['a local date that no time zone gives', { localDate: '2027-01-09' }],
])('rejects %s', (_description, overrides) => {
  expect(parseFixture(overrides)).toBeNull();
});
