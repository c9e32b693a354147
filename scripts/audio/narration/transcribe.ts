import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Caption } from '../../../domain/guided';
import { runFfmpeg } from '../io/ffmpeg';

const MODEL_DIRECTORY = process.env.RECOGNIZER_MODEL ?? '/usr/share/pocketsphinx/model/en-us';
const RECOGNIZER_SAMPLE_RATE = 16000;
const BYTES_PER_SAMPLE = 2;
/** The recognizer expects silence on both sides of an utterance. */
const MARGIN_SEC = 0.25;

function getByteOffset(timeSec: number): number {
  return Math.round(timeSec * RECOGNIZER_SAMPLE_RATE) * BYTES_PER_SAMPLE;
}

/** Recognizes `<name>.raw` in directory for each of names, and returns the texts in that order. */
function runRecognizer(directory: string, names: readonly string[]): string[] {
  writeFileSync(path.join(directory, 'names.txt'), `${names.join('\n')}\n`);
  const options = {
    hmm: path.join(MODEL_DIRECTORY, 'en-us'),
    lm: path.join(MODEL_DIRECTORY, 'en-us.lm.bin'),
    dict: path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict'),
    adcin: 'yes',
    cepdir: '.',
    cepext: '.raw',
    ctl: 'names.txt',
    hyp: 'transcripts.txt',
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, value]);
  execFileSync('pocketsphinx_batch', args, { cwd: directory, stdio: 'pipe' });
  // Each output line has the form "text (name score)".
  const outputLines = readFileSync(path.join(directory, options.hyp), 'utf8').trim().split('\n');
  return outputLines.map((line) => line.slice(0, line.lastIndexOf('(')).trim());
}

/** Returns what pocketsphinx recognizes in trackPath during each of captions. */
export function transcribeCaptions(trackPath: string, captions: readonly Caption[]): string[] {
  const decodeArgs = ['-i', trackPath, '-ar', `${RECOGNIZER_SAMPLE_RATE}`, '-f', 's16le', '-'];
  const { stdout: pcm } = runFfmpeg(decodeArgs);
  const directory = mkdtempSync(path.join(os.tmpdir(), 'stillspring-transcribe-'));
  try {
    const names = captions.map(({ startSec, endSec }, index) => {
      const startOffset = getByteOffset(startSec - MARGIN_SEC);
      const endOffset = getByteOffset(endSec + MARGIN_SEC);
      writeFileSync(path.join(directory, `${index}.raw`), pcm.subarray(startOffset, endOffset));
      return `${index}`;
    });
    return runRecognizer(directory, names);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
