import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { getSum } from '../dsp/math';
import { AUDIO_DIRECTORY } from '../paths';
import { checkRange, type Result } from './report';

const BYTES_PER_MB = 1e6;
const MAX_TOTAL_MB = 45;

export function checkTotalSize(): Result {
  const byteCounts = readdirSync(AUDIO_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => statSync(path.join(AUDIO_DIRECTORY, relativePath)))
    .filter((stats) => stats.isFile())
    .map((stats) => stats.size);
  const totalMb = getSum(byteCounts) / BYTES_PER_MB;
  return {
    subject: 'all audio',
    summary: `${totalMb.toFixed(1)} MB`,
    defects: checkRange('totalMb', totalMb, [-Infinity, MAX_TOTAL_MB]),
  };
}
