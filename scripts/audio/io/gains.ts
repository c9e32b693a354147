import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { z } from 'zod';

import { GAINS_PATH } from '../paths';

const gainsSchema = z.record(z.string(), z.number());

/** Playback gain in dB by sound id. */
export type Gains = z.infer<typeof gainsSchema>;

export function readGains(): Gains {
  if (!existsSync(GAINS_PATH)) return {};
  return gainsSchema.parse(JSON.parse(readFileSync(GAINS_PATH, 'utf8')));
}

export function writeGains(gains: Gains): void {
  writeFileSync(GAINS_PATH, `${JSON.stringify(gains, null, 2)}\n`);
}
