import path from 'node:path';

import { GUIDED_MEDITATIONS } from '../../../constants/guidedCatalog';
import { measureFile } from '../io/loudness';
import { GUIDED_DIRECTORY } from '../paths';
import { checkFile, checkRange, createRange, PEAK_RANGE_DB, type Result } from './report';

const LOUDNESS_RANGE_LUFS = createRange(-19, 1);
const TAIL_SEC = 8;
/** The encoder pads the last AAC frame, which lasts 43 ms at 24 kHz. */
const DURATION_TOLERANCE_SEC = 0.05;

export function checkNarrations(): Result[] {
  return GUIDED_MEDITATIONS.map((meditation) => {
    const filePath = path.join(GUIDED_DIRECTORY, `${meditation.id}.m4a`);
    const durationRange = createRange(meditation.durationSec + TAIL_SEC, DURATION_TOLERANCE_SEC);
    return checkFile(filePath, () => {
      const { loudnessLufs, peakDb, durationSec } = measureFile(filePath);
      return {
        summary: `${loudnessLufs.toFixed(1)} LUFS, ${peakDb} dBFS, ${durationSec.toFixed(2)} s`,
        defects: [
          ...checkRange('loudnessLufs', loudnessLufs, LOUDNESS_RANGE_LUFS),
          ...checkRange('peakDb', peakDb, PEAK_RANGE_DB),
          ...checkRange('durationSec', durationSec, durationRange),
        ],
      };
    });
  });
}
