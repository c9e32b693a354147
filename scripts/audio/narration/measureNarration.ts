// Prints the pace and word error rate of each built narration, and the lines to consider rewording.
// Usage: npx tsx scripts/audio/narration/measureNarration.ts [id...]
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CatalogMeditation } from '../../../constants/guidedCatalog';
import type { Caption } from '../../../domain/guided';
import { GUIDED_DIRECTORY } from '../paths';
import { selectMeditations } from './meditations';
import { transcribeCaptions } from './transcribe';
import { countWordErrors, splitWords } from './wordErrors';

/** A line is printed with its transcript when its word error rate reaches this value. */
const REPORTED_ERROR_RATE = 0.3;

function measureNarration({ id, durationSec }: CatalogMeditation): void {
  const basePath = path.join(GUIDED_DIRECTORY, id);
  const captions: Caption[] = JSON.parse(readFileSync(`${basePath}.json`, 'utf8'));
  const transcripts = transcribeCaptions(`${basePath}.m4a`, captions);

  let wordCount = 0;
  let errorCount = 0;
  let speechSec = 0;
  captions.forEach(({ startSec, endSec, text }, index) => {
    const transcript = transcripts[index] ?? '';
    const lineWordCount = splitWords(text).length;
    const lineErrorCount = countWordErrors(text, transcript);
    if (lineErrorCount / lineWordCount >= REPORTED_ERROR_RATE) {
      console.log(`  ${text} => ${transcript}`);
    }
    wordCount += lineWordCount;
    errorCount += lineErrorCount;
    speechSec += endSec - startSec;
  });

  const figures = [
    `${wordCount} words`,
    `${Math.round((wordCount / durationSec) * 60)} words/min overall`,
    `${Math.round((wordCount / speechSec) * 60)} words/min within lines`,
    `${errorCount} word errors (${((errorCount / wordCount) * 100).toFixed(1)}%)`,
  ];
  console.log(`${id}: ${figures.join(', ')}`);
}

selectMeditations(process.argv.slice(2)).forEach(measureNarration);
