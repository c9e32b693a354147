// Usage: npx tsx scripts/audio/narration/buildNarration.ts [--recordings <directory>] [id...]
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { CatalogMeditation } from '../../../constants/guidedCatalog';
import type { Caption } from '../../../domain/guided';
import type { Signal } from '../dsp/signal';
import { pipeToFfmpeg } from '../io/ffmpeg';
import { GUIDED_DIRECTORY } from '../paths';
import { layOutLines } from './layout';
import { loadSpeech } from './loadSpeech';
import { LIMITER_FILTER } from './loudness';
import { readScript, selectMeditations } from './meditations';
import { mixTrack } from './mixTrack';
import { createPrompts } from './prompts';

/** At 32 kHz, 4 s is a whole number of 1024-sample AAC frames, so decoding adds no samples. */
const OUTPUT_SAMPLE_RATE = 32000;

function writeTrack(id: string, track: Signal): void {
  pipeToFfmpeg(
    [track],
    [
      ...['-af', LIMITER_FILTER, '-ar', `${OUTPUT_SAMPLE_RATE}`, '-c:a', 'aac', '-b:a', '48k'],
      ...['-movflags', '+faststart', '-bitexact', path.join(GUIDED_DIRECTORY, `${id}.m4a`)],
    ],
  );
}

function writeCaptions(id: string, lines: readonly Caption[]): void {
  const captions: Caption[] = lines.map(({ startSec, endSec, text }) => ({
    startSec: Number(startSec.toFixed(2)),
    endSec: Number(endSec.toFixed(2)),
    text,
  }));
  const filePath = path.join(GUIDED_DIRECTORY, `${id}.json`);
  writeFileSync(filePath, `${JSON.stringify(captions, null, 2)}\n`);
}

function buildNarration(meditation: CatalogMeditation, recordingsDirectory?: string): void {
  const { id, durationSec } = meditation;
  process.stdout.write(`${id}: `);
  const spokenLines = createPrompts(id, readScript(id)).map((prompt) => ({
    ...prompt,
    ...loadSpeech(prompt, recordingsDirectory),
  }));
  const { lines, pauseScale } = layOutLines(spokenLines, durationSec);
  writeTrack(id, mixTrack(lines, durationSec, id === 'sleep' ? 'fade' : 'bell'));
  writeCaptions(id, lines);
  console.log(`${lines.length} lines, flexible pauses scaled by ${pauseScale.toFixed(2)}`);
}

const { values, positionals } = parseArgs({
  options: { recordings: { type: 'string' } },
  allowPositionals: true,
});
mkdirSync(GUIDED_DIRECTORY, { recursive: true });
for (const meditation of selectMeditations(positionals)) {
  buildNarration(meditation, values.recordings);
}
