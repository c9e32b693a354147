import { getDraftErrors, getDraftTiming, NEW_PATTERN_DRAFT, stepSeconds } from './patternDraft';

const VALID_DRAFT = { ...NEW_PATTERN_DRAFT, name: 'Evening' };

test.each(['5.5', '5,5', ' 5.50 '])('reads "%s" as 5.5 s', (inhale) => {
  expect(getDraftTiming({ ...VALID_DRAFT, inhale }).inhaleSec).toBe(5.5);
});

test.each([
  ['inhale', '0', 'Inhale must be at least 1 second.'],
  ['exhale', '0.5', 'Exhale must be at least 1 second.'],
  ['holdIn', '21', 'Hold in can be at most 20 seconds.'],
  ['holdOut', '-1', 'Hold out can’t be below 0.'],
  ['inhale', '4.2', 'Inhale goes in half seconds, like 4 or 4.5.'],
  ['inhale', '', 'Inhale needs a number of seconds, like 4 or 5.5.'],
  ['inhale', '1e1', 'Inhale needs a number of seconds, like 4 or 5.5.'],
  ['name', '   ', 'Give your pattern a name.'],
  ['name', 'a'.repeat(41), 'A name can have at most 40 characters.'],
])('explains %s "%s"', (field, text, expectedMessage) => {
  expect(getDraftErrors({ ...VALID_DRAFT, [field]: text })).toEqual({ [field]: expectedMessage });
});

test('counts an emoji in a name as one character', () => {
  expect(getDraftErrors({ ...VALID_DRAFT, name: '🙂'.repeat(40) })).toEqual({});
});

test.each([
  ['4', 1, '4.5'],
  ['4,2', 1, '4.5'],
  ['4.2', -1, '4'],
  ['0', -1, '0'],
  ['21', -1, '20'],
  ['', 1, '0.5'],
])('steps "%s" by %d to "%s"', (text, direction, expectedText) => {
  expect(stepSeconds(text, direction)).toBe(expectedText);
});
