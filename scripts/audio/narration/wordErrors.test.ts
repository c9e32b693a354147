import { countWordErrors } from './wordErrors';

describe('countWordErrors', () => {
  test('ignores case and punctuation', () => {
    expect(countWordErrors('Now, let it go.', 'now let it go')).toBe(0);
  });

  test.each([
    ['a substitution', 'now let it grow'],
    ['an insertion', 'now let it all go'],
    ['a deletion', 'let it go'],
  ])('counts %s as one error', (_description, actualText) => {
    expect(countWordErrors('now let it go', actualText)).toBe(1);
  });

  test('counts every word when the transcript is empty', () => {
    expect(countWordErrors('now let it go', '')).toBe(4);
  });
});
