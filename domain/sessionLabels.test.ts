import { createSession } from '../test/createSession';
import { describeDeletion, describeHealthState, formatMinutesAndSeconds } from './sessionLabels';

test.each([
  [600, '10 min'],
  [76, '1 min 16 sec'],
])('formats %i seconds as "%s"', (durationSec, expected) => {
  expect(formatMinutesAndSeconds(durationSec)).toBe(expected);
});

test.each([
  [{ healthSynced: true }, false, 'Synced'],
  [{}, true, 'Waiting to sync'],
  [{}, false, 'Sync is off'],
  [{ source: 'import' }, true, 'Imports aren’t synced'],
  [{ source: 'watch', healthSynced: true }, true, 'Synced by watch'],
  [{ source: 'watch' }, true, 'Handled by watch'],
])('describes the health state of %j with healthOn %s', (overrides, healthOn, expected) => {
  expect(describeHealthState(createSession(overrides), healthOn)).toBe(expected);
});

test.each([
  [{ healthSampleId: 'sample-1' }, true],
  [{ source: 'watch' }, true],
  [{}, false],
  [{ source: 'import' }, false],
])('the deletion text for %j names the health store: %s', (overrides, expected) => {
  const message = describeDeletion(createSession(overrides), false, 'Apple Health');
  expect(message.includes('Apple Health')).toBe(expected);
});

test.each([true, false])(
  'the deletion text names a journal entry if there is one: %s',
  (hasEntry) => {
    const message = describeDeletion(createSession(), hasEntry, 'Apple Health');
    expect(message.includes('journal entry')).toBe(hasEntry);
  },
);
