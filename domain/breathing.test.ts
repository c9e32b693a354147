import fc from 'fast-check';
import { SEEDED } from '../test/propertyOptions';
import {
  getBreathLevel,
  getBreathState,
  getCycleCountForMinutes,
  getMaxCycleCount,
} from './breathing';
import { createBreathPlan } from './planFactories';
import { getPlanDurationSec } from './sessionPlan';
import { DEFAULT_SETTINGS } from './settings';
import { getPhaseCues } from './timeline';

function createPattern(inhaleSec, holdInSec, exhaleSec, holdOutSec) {
  return { id: 'custom', name: 'Custom', inhaleSec, holdInSec, exhaleSec, holdOutSec };
}

const halfSeconds = (min) => fc.integer({ min: min * 2, max: 40 }).map((count) => count / 2);
const anyPattern = fc
  .tuple(halfSeconds(1), halfSeconds(0), halfSeconds(1), halfSeconds(0))
  .map((lengths) => createPattern(...lengths));

test('gives 12-0-12-0 for 8 minutes exactly 40 cues, the last an exhale', () => {
  const pattern = createPattern(12, 0, 12, 0);
  const cues = getPhaseCues(
    createBreathPlan(pattern, getCycleCountForMinutes(pattern, 8), DEFAULT_SETTINGS),
  );
  expect([cues.length, cues.at(-1).cueId]).toEqual([40, 'tone-exhale']);
});

test('makes 60 cycles of 5.5 in and 5.5 out last 660 s', () => {
  expect(
    getPlanDurationSec(createBreathPlan(createPattern(5.5, 0, 5.5, 0), 60, DEFAULT_SETTINGS)),
  ).toBe(660);
});

test('rounds 1 minute of 4-7-8 up to 4 cycles', () => {
  expect(getCycleCountForMinutes(createPattern(4, 7, 8, 0), 1)).toBe(4);
});

test('caps the cycle count at the cycles of 60 minutes', () => {
  expect(getMaxCycleCount(createPattern(4, 4, 4, 4))).toBe(225);
});

test('has no cues when they are off', () => {
  expect(
    getPhaseCues(
      createBreathPlan(createPattern(4, 4, 4, 4), 3, { ...DEFAULT_SETTINGS, breathCueMode: 'off' }),
    ),
  ).toEqual([]);
});

test('agrees with a loop that counts through the phases one by one', () => {
  fc.assert(
    fc.property(anyPattern, fc.integer({ min: 0, max: 3600 * 4 }), (pattern, quarterCount) => {
      const phases = ['inhale', 'holdIn', 'exhale', 'holdOut'];
      let remainingSec = quarterCount / 4;
      let index = 0;
      while (remainingSec >= pattern[`${phases[index % 4]}Sec`]) {
        remainingSec -= pattern[`${phases[index % 4]}Sec`];
        index += 1;
      }
      expect(getBreathState(pattern, quarterCount / 4)).toMatchObject({
        phase: phases[index % 4],
        cycleNumber: Math.floor(index / 4) + 1,
        phaseElapsedSec: remainingSec,
      });
    }),
    SEEDED,
  );
});

test('starts every cue at the instant at which its phase starts on screen', () => {
  fc.assert(
    fc.property(anyPattern, fc.integer({ min: 1, max: 40 }), (pattern, cycleCount) => {
      const cues = getPhaseCues(createBreathPlan(pattern, cycleCount, DEFAULT_SETTINGS));
      const states = cues.map(({ offsetSec }) => getBreathState(pattern, offsetSec - 3));
      expect(
        states.map(({ phase, phaseElapsedSec }) => [
          `tone-${phase.replace(/In|Out/, '')}`,
          phaseElapsedSec,
        ]),
      ).toEqual(cues.map(({ cueId }) => [cueId, 0]));
    }),
    SEEDED,
  );
});

test.each([
  [0, 0],
  [2, 0.5],
  [4, 1],
  [7.9, 1],
  [10, 0.5],
  [12, 0],
  [15.9, 0],
])('fills the circle of box breathing at %d s to %d', (elapsedSec, expectedLevel) => {
  expect(getBreathLevel(createPattern(4, 4, 4, 4), elapsedSec)).toBeCloseTo(expectedLevel);
});
