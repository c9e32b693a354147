/** Returns the words of text in lower case, without punctuation other than apostrophes. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9']+/g) ?? [];
}

/** Returns the fewest word substitutions, insertions and deletions between the two texts. */
export function countWordErrors(expectedText: string, actualText: string): number {
  const actualWords = splitWords(actualText);
  let previousRow = Array.from({ length: actualWords.length + 1 }, (_, index) => index);
  splitWords(expectedText).forEach((expectedWord, rowIndex) => {
    const row = [rowIndex + 1];
    actualWords.forEach((actualWord, index) => {
      const substitutionCost = (previousRow[index] ?? 0) + (actualWord === expectedWord ? 0 : 1);
      const deletionCost = (previousRow[index + 1] ?? 0) + 1;
      const insertionCost = (row[index] ?? 0) + 1;
      row.push(Math.min(substitutionCost, deletionCost, insertionCost));
    });
    previousRow = row;
  });
  return previousRow.at(-1) ?? 0;
}
