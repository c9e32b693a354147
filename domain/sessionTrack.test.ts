import { readFileSync } from 'node:fs';
import { CUE_FILES } from '../constants/cueCatalog';
import { createBreathPlan, createTimerPlan } from './planFactories';
import { createWavHeader, getStoredByteCount, renderTrack } from './sessionTrack';
import { DEFAULT_SETTINGS } from './settings';
import { createTimeline } from './timeline';

const samplesByCueId = new Map(
  Object.entries(CUE_FILES).map(([cueId, filePath]) => [
    cueId,
    readFileSync(filePath).subarray(44),
  ]),
);
const cueIdBySamples = new Map([...samplesByCueId].map(([cueId, samples]) => [samples, cueId]));

const renderPlan = (plan) => renderTrack(createTimeline(plan), samplesByCueId);
const renderTimer = (fields) => renderPlan({ ...createTimerPlan(DEFAULT_SETTINGS), ...fields });
const getLengthSec = (track) => (track.byteLength - 44) / 2 / 24_000;

function renderBreath([inhaleSec, holdInSec, exhaleSec, holdOutSec], breathCueMode) {
  const pattern = { id: 'custom', name: 'Custom', inhaleSec, holdInSec, exhaleSec, holdOutSec };
  return renderPlan(createBreathPlan(pattern, 3, { ...DEFAULT_SETTINGS, breathCueMode }));
}

function listCues(track) {
  return track.chunks
    .slice(1, -1)
    .map(({ byteOffset, bytes }) => [cueIdBySamples.get(bytes), (byteOffset - 44) / 2]);
}

test('puts each bell at its exact sample, for every duration and interval', () => {
  for (let durationMin = 1; durationMin <= 60; durationMin += 1) {
    for (const intervalMin of [null, ...Array.from({ length: 30 }, (_, index) => index + 1)]) {
      const expectedCues = [['bell-singing-bowl', 0]];
      for (let minute = 1; minute < durationMin; minute += 1) {
        if (intervalMin && minute % intervalMin === 0)
          expectedCues.push(['bell-singing-bowl-interval', minute * 1_440_000]);
      }
      expectedCues.push(['bell-singing-bowl', durationMin * 1_440_000]);
      expect(listCues(renderTimer({ durationMin, intervalMin }))).toEqual(expectedCues);
    }
  }
});

test('delays every bell by the lead-in', () => {
  expect(
    listCues(renderTimer({ durationMin: 2, intervalMin: 1, leadInSec: 10 })).map(
      ([, sample]) => sample / 24_000,
    ),
  ).toEqual([10, 70, 130]);
});

test('keeps interval bells when the start and end bell is "none"', () => {
  expect(listCues(renderTimer({ durationMin: 2, intervalMin: 1, bell: 'none' }))).toEqual([
    ['bell-singing-bowl-interval', 1_440_000],
  ]);
});

test('gives a track without bells a silent tail of 5 s', () => {
  expect(getLengthSec(renderTimer({ durationMin: 1, bell: 'none' }))).toBeCloseTo(65);
});

test('lets the end bell ring out in full', () => {
  expect(getLengthSec(renderTimer({ durationMin: 1 }))).toBeCloseTo(72);
});

test('stores only the bells of a 60-minute track', () => {
  expect(getStoredByteCount(renderTimer({ durationMin: 60 }))).toBe(44 + 2 * 12 * 48_000 + 2);
});

test.each(['tones', 'voice'])('never overlaps %s cues in the fastest pattern', (cueMode) => {
  const { chunks } = renderBreath([1, 0.5, 1, 0.5], cueMode);
  const overlaps = chunks
    .slice(1)
    .filter(
      (chunk, index) => chunk.byteOffset < chunks[index].byteOffset + chunks[index].bytes.length,
    );
  expect(overlaps).toEqual([]);
});

test('leaves out a cue that is longer than its phase', () => {
  const timeline = {
    endSec: 2,
    cues: [{ cueId: 'voice-inhale', offsetSec: 0, maxDurationSec: 0.5 }],
  };
  expect(listCues(renderTrack(timeline, samplesByCueId))).toEqual([]);
});

test.each(Object.entries(CUE_FILES))(
  'writes the same header as the file of %s has',
  (_cueId, filePath) => {
    const fileBytes = readFileSync(filePath);
    expect([...createWavHeader(fileBytes.length - 44)]).toEqual([...fileBytes.subarray(0, 44)]);
  },
);
