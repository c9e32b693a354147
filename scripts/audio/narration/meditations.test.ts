import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GUIDED_MEDITATIONS } from '../../../constants/guidedCatalog';
import type { Caption } from '../../../domain/guided';
import { GUIDED_DIRECTORY } from '../paths';
import { readScript, selectMeditations } from './meditations';
import { splitWords } from './wordErrors';

const PASSAGE_WORD_COUNT = 6;

function readTexts(id: string): string[] {
  return readScript(id).map(({ text }) => text);
}

/** Returns every distinct run of PASSAGE_WORD_COUNT consecutive words in the script. */
function getPassages(id: string): string[] {
  const words = readTexts(id).flatMap(splitWords);
  const passages = words
    .slice(PASSAGE_WORD_COUNT - 1)
    .map((_word, index) => words.slice(index, index + PASSAGE_WORD_COUNT).join(' '));
  return [...new Set(passages)];
}

describe.each(GUIDED_MEDITATIONS)('the $id script', ({ id, durationSec }) => {
  test('has 40 to 80 words a minute', () => {
    const wordsPerMinute = readTexts(id).flatMap(splitWords).length / (durationSec / 60);
    expect(wordsPerMinute).toBeGreaterThanOrEqual(40);
    expect(wordsPerMinute).toBeLessThanOrEqual(80);
  });

  test('matches the built captions', () => {
    const captionsPath = path.join(GUIDED_DIRECTORY, `${id}.json`);
    const captions: Caption[] = JSON.parse(readFileSync(captionsPath, 'utf8'));
    expect(captions.map(({ text }) => text)).toEqual(readTexts(id));
  });
});

test('no two scripts share a passage', () => {
  const passages = GUIDED_MEDITATIONS.flatMap(({ id }) => getPassages(id));
  expect(passages.filter((passage, index) => passages.indexOf(passage) !== index)).toEqual([]);
});

describe('selectMeditations', () => {
  test('returns the whole catalog when no id is given', () => {
    expect(selectMeditations([])).toEqual(GUIDED_MEDITATIONS);
  });

  test('rejects an id that is not in the catalog', () => {
    expect(() => selectMeditations(['yoga'])).toThrow('received "yoga"');
  });
});
