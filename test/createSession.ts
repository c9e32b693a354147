import { randomUUID } from 'node:crypto';

/** Returns a completed phone session. `localDate` and `localTime` are read as UTC for `startedAt`. */
export function createSession({
  localDate = '2027-01-11',
  localTime = '07:00',
  actualSec = 600,
  ...overrides
} = {}) {
  const startedAt = Date.parse(`${localDate}T${localTime}Z`);
  return {
    id: randomUUID(),
    kind: 'timer',
    refId: null,
    title: 'Silent timer',
    startedAt,
    endedAt: startedAt + actualSec * 1000,
    localDate,
    localTime,
    plannedSec: actualSec,
    actualSec,
    completed: true,
    source: 'phone',
    soundIds: [],
    healthSynced: false,
    healthSampleId: null,
    plan: null,
    ...overrides,
  };
}
