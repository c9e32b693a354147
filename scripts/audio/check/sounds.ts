import { SOUND_IDS, type SoundId } from '../../../domain/sounds';
import { SAMPLE_RATE } from '../dsp/signal';
import { LOOP_UNIT_SEC, PHONE_CUTOFF_HZ, SOUND_LOUDNESS_LUFS } from '../formats';
import { decodeFile } from '../io/ffmpeg';
import { readGains } from '../io/gains';
import { measureFile } from '../io/loudness';
import { getSoundPath } from '../paths';
import { findJoinDefects } from './join';
import {
  checkFile,
  checkRange,
  createRange,
  PEAK_RANGE_DB,
  type Inspection,
  type Result,
} from './report';

const LOUDNESS_RANGE_LUFS = createRange(SOUND_LOUDNESS_LUFS, 0.5);
const MIN_DURATION_SEC = 64;
const MAX_PHONE_SPREAD_LU = 3;

interface PhoneLevel {
  soundId: SoundId;
  loudnessLufs: number;
}

function inspectLoop(filePath: string, gainDb: number): Inspection {
  const measurement = measureFile(filePath, { peakMode: 'true' });
  const { peakDb, durationSec, sampleRateHz, isStereo } = measurement;
  const loudnessLufs = measurement.loudnessLufs + gainDb;
  const expectedSec = Math.round(durationSec / LOOP_UNIT_SEC) * LOOP_UNIT_SEC;
  const joinDefects = decodeFile(filePath, 2).flatMap((channel, index) =>
    findJoinDefects(channel).map((defect) => `channel ${index} has a ${defect}`),
  );
  return {
    summary: `${loudnessLufs.toFixed(1)} LUFS, ${peakDb} dBTP, ${durationSec} s`,
    defects: [
      ...(isStereo ? [] : ['file must be stereo']),
      ...checkRange('sampleRateHz', sampleRateHz, createRange(SAMPLE_RATE, 0)),
      ...checkRange('gainDb', gainDb, [-Infinity, 0]),
      ...checkRange('loudnessLufs after gainDb', loudnessLufs, LOUDNESS_RANGE_LUFS),
      ...checkRange('true peakDb', peakDb, PEAK_RANGE_DB),
      ...checkRange(
        `durationSec (a multiple of ${LOOP_UNIT_SEC}, at least ${MIN_DURATION_SEC})`,
        durationSec,
        createRange(Math.max(expectedSec, MIN_DURATION_SEC), 0),
      ),
      ...joinDefects,
    ],
  };
}

function checkPhoneSpread(phoneLevels: PhoneLevel[]): Result {
  const subject = `sounds above ${PHONE_CUTOFF_HZ} Hz`;
  const sorted = [...phoneLevels].sort((left, right) => left.loudnessLufs - right.loudnessLufs);
  const quietest = sorted[0];
  const loudest = sorted.at(-1);
  if (!quietest || !loudest) return { subject, summary: '', defects: ['no sound was measured'] };
  const spreadLu = Number((loudest.loudnessLufs - quietest.loudnessLufs).toFixed(1));
  return {
    subject,
    summary: `${spreadLu} LU from ${quietest.soundId} to ${loudest.soundId}`,
    defects: checkRange('spreadLu', spreadLu, [-Infinity, MAX_PHONE_SPREAD_LU]),
  };
}

export function checkSounds(): Result[] {
  const gains = readGains();
  const phoneLevels: PhoneLevel[] = [];
  const results = SOUND_IDS.map((soundId) => {
    const filePath = getSoundPath(soundId);
    return checkFile(filePath, () => {
      const gainDb = gains[soundId];
      if (gainDb === undefined) throw new Error(`gains.json has no gainDb for id ${soundId}`);
      const { loudnessLufs } = measureFile(filePath, { filter: `highpass=${PHONE_CUTOFF_HZ}` });
      phoneLevels.push({ soundId, loudnessLufs: loudnessLufs + gainDb });
      return inspectLoop(filePath, gainDb);
    });
  });
  return [...results, checkPhoneSpread(phoneLevels)];
}
