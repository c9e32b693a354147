// Usage: npx tsx scripts/audio/narration/buildVoiceCues.ts [--recordings <directory>]
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { applyFades, convertToSampleCount } from '../dsp/signal';
import { CUE_SAMPLE_RATE } from '../formats';
import { createCueHeader } from '../io/cueWav';
import { pipeToFfmpeg } from '../io/ffmpeg';
import { CUES_DIRECTORY } from '../paths';
import { loadSpeech } from './loadSpeech';
import { LIMITER_FILTER, normalizeLoudness } from './loudness';
import { CUE_PROMPTS, type Prompt } from './prompts';

const MAX_CUE_SEC = 1;
const FADE_IN_SEC = 0.005;
const FADE_OUT_SEC = 0.05;

function buildVoiceCue(prompt: Prompt, recordingsDirectory?: string): void {
  const { signal, speechSec } = loadSpeech(prompt, recordingsDirectory);
  if (speechSec > MAX_CUE_SEC) {
    throw new RangeError(
      `speechSec of "${prompt.text}" must be at most ${MAX_CUE_SEC}, received ${speechSec.toFixed(2)}`,
    );
  }
  const truncated = signal.subarray(0, convertToSampleCount(MAX_CUE_SEC));
  const cue = normalizeLoudness(applyFades(truncated, FADE_IN_SEC, FADE_OUT_SEC));
  const outputArgs = ['-af', LIMITER_FILTER, '-ar', `${CUE_SAMPLE_RATE}`, '-f', 's16le', '-'];
  const { stdout: data } = pipeToFfmpeg([cue], outputArgs);

  const fileName = path.basename(prompt.recordingPath);
  const wav = Buffer.concat([createCueHeader(data.length), data]);
  writeFileSync(path.join(CUES_DIRECTORY, fileName), wav);
  console.log(`${fileName}: ${speechSec.toFixed(2)} s of speech`);
}

const { values } = parseArgs({ options: { recordings: { type: 'string' } } });
for (const prompt of CUE_PROMPTS) buildVoiceCue(prompt, values.recordings);
