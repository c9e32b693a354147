// Usage: npx tsx scripts/audio/buildSoundscapes.ts [id…]
import { mkdirSync } from 'node:fs';

import { SOUND_IDS, type SoundId } from '../../domain/sounds';
import { convertDbToGain } from './dsp/math';
import { Random } from './dsp/random';
import { scaleSignal } from './dsp/signal';
import { mapChannels, type Stereo } from './dsp/stereo';
import { SOUND_LOUDNESS_LUFS } from './formats';
import { encodeLoop } from './io/encodeLoop';
import { readGains, writeGains } from './io/gains';
import { measureFile, measureSignalLoudness } from './io/loudness';
import { getSoundPath, SOUNDS_DIRECTORY } from './paths';
import { SOUNDSCAPES } from './soundscapes/catalog';

/** Encoding changes loudness slightly and a player cannot amplify, so files are this much louder. */
const ENCODING_MARGIN_DB = 1;
/** Brings a mix near unit RMS into the range that the loudness meter covers. */
const METER_TRIM_DB = -30;

function parseSoundId(argument: string): SoundId {
  const soundId = SOUND_IDS.find((id) => id === argument);
  if (!soundId) {
    throw new RangeError(`id must be one of ${SOUND_IDS.join(', ')}, received ${argument}`);
  }
  return soundId;
}

function applyGain(loop: Stereo, gainDb: number): Stereo {
  return mapChannels(loop, (channel) => scaleSignal(channel, convertDbToGain(gainDb)));
}

function buildSoundscape(soundId: SoundId): void {
  const { render, durationSec, ...encoding } = SOUNDSCAPES[soundId];
  const filePath = getSoundPath(soundId);
  const loop = applyGain(render(durationSec, new Random(soundId)), METER_TRIM_DB);
  const correctionDb = SOUND_LOUDNESS_LUFS + ENCODING_MARGIN_DB - measureSignalLoudness(loop);
  encodeLoop(applyGain(loop, correctionDb), encoding, filePath);

  const gainDb = Number((SOUND_LOUDNESS_LUFS - measureFile(filePath).loudnessLufs).toFixed(1));
  if (gainDb > 0) {
    throw new RangeError(`gainDb of ${soundId} must not be positive, measured ${gainDb}`);
  }
  writeGains({ ...readGains(), [soundId]: gainDb });
  process.stdout.write(`${soundId}: ${durationSec} s, gainDb ${gainDb}\n`);
}

const requestedIds = process.argv.slice(2).map(parseSoundId);
mkdirSync(SOUNDS_DIRECTORY, { recursive: true });
(requestedIds.length > 0 ? requestedIds : SOUND_IDS).forEach(buildSoundscape);
