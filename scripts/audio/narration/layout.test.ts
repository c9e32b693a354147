import { layOutLines, LEAD_IN_SEC, type SpokenLine } from './layout';

function createLine(pauseSec: number, isPauseFlexible: boolean): SpokenLine {
  return { text: 'Rest.', speechSec: 3, pauseSec, isPauseFlexible };
}

const LINES = [
  createLine(2, false),
  createLine(10, true),
  createLine(20, true),
  createLine(4, false),
];
const WRITTEN_DURATION_SEC = LEAD_IN_SEC + 4 * 3 + 2 + 10 + 20 + 4;

/** Returns the silence after each line, up to durationSec for the last one. */
function getPauses(durationSec: number): number[] {
  const { lines } = layOutLines(LINES, durationSec);
  return lines.map(({ endSec }, index) => (lines[index + 1]?.startSec ?? durationSec) - endSec);
}

describe('layOutLines', () => {
  test('starts the first line after the lead-in', () => {
    expect(layOutLines(LINES, WRITTEN_DURATION_SEC).lines[0]).toMatchObject({
      startSec: LEAD_IN_SEC,
      endSec: LEAD_IN_SEC + 3,
    });
  });

  test('keeps the written pauses when they fill the duration', () => {
    expect(getPauses(WRITTEN_DURATION_SEC)).toEqual([2, 10, 20, 4]);
  });

  test('lengthens only the flexible pauses, in proportion', () => {
    expect(getPauses(WRITTEN_DURATION_SEC + 15)).toEqual([2, 15, 30, 4]);
  });

  test('shortens only the flexible pauses, in proportion', () => {
    expect(getPauses(WRITTEN_DURATION_SEC - 7.5)).toEqual([2, 7.5, 15, 4]);
  });

  test.each([
    ['long', WRITTEN_DURATION_SEC - 15],
    ['short', WRITTEN_DURATION_SEC + 30],
  ])('rejects a script that is too %s for the duration', (_description, durationSec) => {
    expect(() => layOutLines(LINES, durationSec)).toThrow('pauseScale must be from');
  });

  test('rejects a script without a flexible pause', () => {
    expect(() => layOutLines([createLine(2, false)], 60)).toThrow('flexible pause');
  });
});
