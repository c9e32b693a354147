import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type CatalogMeditation, GUIDED_MEDITATIONS } from '../../../constants/guidedCatalog';
import { parseScript, type ScriptLine } from './script';

/** Returns the catalog entries for ids, or the whole catalog when ids is empty. */
export function selectMeditations(ids: readonly string[]): readonly CatalogMeditation[] {
  if (ids.length === 0) return GUIDED_MEDITATIONS;
  return ids.map((id) => {
    const meditation = GUIDED_MEDITATIONS.find((candidate) => candidate.id === id);
    if (!meditation) {
      const validIds = GUIDED_MEDITATIONS.map((candidate) => candidate.id).join(', ');
      throw new RangeError(`id must be one of ${validIds}, received "${id}"`);
    }
    return meditation;
  });
}

export function readScript(id: string): ScriptLine[] {
  const filePath = path.join(__dirname, 'meditations', `${id}.txt`);
  return parseScript(readFileSync(filePath, 'utf8'), path.basename(filePath));
}
