import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BELL_IDS } from '../../../domain/sessionPlan';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  WAV_HEADER_BYTE_LENGTH,
} from '../../../domain/sessionTrack';
import { convertGainToDb, type Range } from '../dsp/math';
import { getPeak } from '../dsp/signal';
import { BELL_DURATION_SEC, CUE_SAMPLE_RATE, INTERVAL_BELL_DURATION_SEC } from '../formats';
import { CUES_DIRECTORY } from '../paths';
import {
  checkFile,
  checkRange,
  createRange,
  PEAK_RANGE_DB,
  type Inspection,
  type Result,
} from './report';

const FULL_SCALE = 2 ** 15;
const MIN_PEAK_DB = -30;
/** A cue sits between stretches of digital silence, so a louder first or last sample would click. */
const EDGE_RANGE_DB: Range = [-Infinity, -50];

const CUES: { name: string; durationRangeSec: Range }[] = [
  ...BELL_IDS.flatMap((bellId) => [
    { name: `bell-${bellId}`, durationRangeSec: createRange(BELL_DURATION_SEC, 0) },
    {
      name: `bell-${bellId}-interval`,
      durationRangeSec: createRange(INTERVAL_BELL_DURATION_SEC, 0),
    },
  ]),
  { name: 'tone-inhale', durationRangeSec: [0, 0.95] },
  { name: 'tone-exhale', durationRangeSec: [0, 0.95] },
  { name: 'tone-hold', durationRangeSec: [0, 0.45] },
  { name: 'tone-count', durationRangeSec: [0, 0.3] },
  { name: 'voice-inhale', durationRangeSec: [0, 1] },
  { name: 'voice-hold', durationRangeSec: [0, 1] },
  { name: 'voice-exhale', durationRangeSec: [0, 1] },
];

function inspectCue(bytes: Buffer, durationRangeSec: Range): Inspection {
  const data = bytes.subarray(WAV_HEADER_BYTE_LENGTH);
  if (!bytes.subarray(0, WAV_HEADER_BYTE_LENGTH).equals(createWavHeader(data.length))) {
    const format = `mono 16-bit PCM at ${CUE_SAMPLE_RATE} Hz`;
    const defect = `header must be the canonical ${WAV_HEADER_BYTE_LENGTH} bytes of ${format}`;
    return { summary: '', defects: [defect] };
  }
  const samples = Float32Array.from(
    { length: data.length / BYTES_PER_SAMPLE },
    (_, index) => data.readInt16LE(index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
  const durationSec = samples.length / CUE_SAMPLE_RATE;
  const peakDb = convertGainToDb(getPeak(samples));
  const edgeDb = convertGainToDb(getPeak(Float32Array.of(samples[0] ?? 0, samples.at(-1) ?? 0)));
  return {
    summary: `${peakDb.toFixed(1)} dBFS, ${durationSec.toFixed(2)} s`,
    defects: [
      ...checkRange('durationSec', durationSec, durationRangeSec),
      ...checkRange('peakDb', peakDb, [MIN_PEAK_DB, PEAK_RANGE_DB[1]]),
      ...checkRange('edgeDb (first and last sample)', edgeDb, EDGE_RANGE_DB),
    ],
  };
}

export function checkCues(): Result[] {
  return CUES.map(({ name, durationRangeSec }) => {
    const filePath = path.join(CUES_DIRECTORY, `${name}.wav`);
    return checkFile(filePath, () => inspectCue(readFileSync(filePath), durationRangeSec));
  });
}
