// Usage: npx tsx scripts/audio/buildCues.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderBells } from './cues/bells';
import type { Cue } from './cues/cue';
import { renderTones } from './cues/tones';
import { filterSignal } from './dsp/filters';
import { convertDbToGain } from './dsp/math';
import { getWindowedRms, scaleSignal, type Signal } from './dsp/signal';
import { CUE_SAMPLE_RATE, PHONE_CUTOFF_HZ } from './formats';
import { createCueHeader } from './io/cueWav';
import { pipeToFfmpeg } from './io/ffmpeg';
import { CUES_DIRECTORY } from './paths';

const LEVEL_WINDOW_SEC = 0.1;

function normalizeCue({ signal, levelDb }: Cue): Signal {
  const phoneSignal = filterSignal(signal, { type: 'highpass', frequencyHz: PHONE_CUTOFF_HZ });
  const maxRms = Math.max(...getWindowedRms(phoneSignal, LEVEL_WINDOW_SEC));
  return scaleSignal(signal, convertDbToGain(levelDb) / maxRms);
}

function writeCue(cue: Cue): void {
  const outputArgs = ['-ar', `${CUE_SAMPLE_RATE}`, '-f', 's16le', '-'];
  const { stdout: data } = pipeToFfmpeg([normalizeCue(cue)], outputArgs);
  const filePath = path.join(CUES_DIRECTORY, `${cue.name}.wav`);
  writeFileSync(filePath, Buffer.concat([createCueHeader(data.length), data]));
  process.stdout.write(`${path.basename(filePath)}\n`);
}

mkdirSync(CUES_DIRECTORY, { recursive: true });
[...renderBells(), ...renderTones()].forEach(writeCue);
