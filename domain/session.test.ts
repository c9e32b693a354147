import { createTimerPlan } from './planFactories';
import { createSessionRecord } from './session';
import { DEFAULT_SETTINGS } from './settings';

function createRecord(positionSec, requestedAt = '2027-01-11T08:00:00Z') {
  const plan = { ...createTimerPlan(DEFAULT_SETTINGS), durationMin: 10, leadInSec: 30 };
  return createSessionRecord(
    {
      id: 'id',
      plan,
      requestedAt: Date.parse(requestedAt),
      timeZone: 'Europe/London',
      soundIds: [],
    },
    positionSec,
  );
}

test('leaves the lead-in out of the practice time', () => {
  expect(createRecord(130.9)).toMatchObject({
    actualSec: 100,
    startedAt: Date.parse('2027-01-11T08:00:30Z'),
    completed: false,
  });
});

test('never counts the tail', () => {
  expect(createRecord(642)).toMatchObject({ actualSec: 600, plannedSec: 600, completed: true });
});

test('dates a session that crosses midnight by its start', () => {
  expect(createRecord(630, '2027-01-11T23:55:00Z').localDate).toBe('2027-01-11');
});
