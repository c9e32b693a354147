import { MAX_LINE_LENGTH, parseScript } from './script';

describe('parseScript', () => {
  test('reads a number in brackets as a fixed pause', () => {
    expect(parseScript('Breathe in. [1.5]', 'a.txt')).toEqual([
      { text: 'Breathe in.', pauseSec: 1.5, isPauseFlexible: false },
    ]);
  });

  test('reads a number after a tilde as a flexible pause', () => {
    expect(parseScript('Rest. [~12]', 'a.txt')).toEqual([
      { text: 'Rest.', pauseSec: 12, isPauseFlexible: true },
    ]);
  });

  test('skips comments and blank lines', () => {
    expect(parseScript('# Arrival\n\nWelcome. [2]\n', 'a.txt')).toHaveLength(1);
  });

  test('accepts CRLF line endings', () => {
    expect(parseScript('One. [2]\r\nTwo. [2]\r\n', 'a.txt')).toHaveLength(2);
  });

  test.each(['Rest.', 'Rest. [long]', 'Rest. [-2]', '[2]', 'Rest. [2] Again. [2]'])(
    'rejects "%s" with its file name and line number',
    (sourceLine) => {
      expect(() => parseScript(`# Arrival\n${sourceLine}`, 'a.txt')).toThrow('a.txt:2: expected');
    },
  );

  test('rejects a line that is too long for a caption', () => {
    const text = 'a'.repeat(MAX_LINE_LENGTH + 1);
    expect(() => parseScript(`${text} [2]`, 'a.txt')).toThrow(RangeError);
  });
});
