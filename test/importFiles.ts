import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readImportFile } from '../domain/transfer/readImportFile';

/** A reflection of exactly 2,000 characters with everything that a file format has to escape. */
export const LONGEST_REFLECTION = Array.from(
  ' “Calm”, "still"; it\'s 🧘🏽‍♀️🙂\nnext line\r\n\t=1+1 \\ '.repeat(60),
)
  .slice(0, 2000)
  .join('');

export function readFixture(name) {
  return readFileSync(join(__dirname, 'fixtures', name));
}

/** Reads `text` as an import does, on 1 June 2027. */
export function readImportText(text, timeZone = 'UTC') {
  const environment = { nowMs: Date.UTC(2027, 5, 1), timeZone, createUuid: () => randomUUID() };
  return readImportFile('file', text, environment, async () => {});
}

export function createJournalEntry(text = 'Settled quickly.') {
  return { id: randomUUID(), mood: 4, text, createdAt: 1799651400000, updatedAt: 1799651460000 };
}

export function createFixtureDocument(name) {
  return { name, text: readFixture(name).toString() };
}
