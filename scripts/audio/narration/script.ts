export interface ScriptLine {
  text: string;
  /** Silence after the line. */
  pauseSec: number;
  /** Whether the layout may scale pauseSec to reach the meditation's duration. */
  isPauseFlexible: boolean;
}

/** Each line is also a caption, which has to fit on a phone. */
export const MAX_LINE_LENGTH = 90;

const LINE_PATTERN = /^([^[\]]+?)\s+\[(~?)(\d+(?:\.\d+)?)\]$/;

function parseLine(sourceLine: string, location: string): ScriptLine {
  const [, text, flexibleMarker, pauseSec] = LINE_PATTERN.exec(sourceLine) ?? [];
  if (text === undefined) {
    throw new SyntaxError(
      `${location}: expected "text [seconds]" or "text [~seconds]", received "${sourceLine}"`,
    );
  }
  if (text.length > MAX_LINE_LENGTH) {
    throw new RangeError(
      `${location}: text must have at most ${MAX_LINE_LENGTH} characters, received ${text.length}`,
    );
  }
  return { text, pauseSec: Number(pauseSec), isPauseFlexible: flexibleMarker === '~' };
}

/** Parses the format that docs/narration.md describes. fileName appears in error messages. */
export function parseScript(source: string, fileName: string): ScriptLine[] {
  return source.split('\n').flatMap((rawLine, index) => {
    const sourceLine = rawLine.trim();
    const isSpoken = sourceLine !== '' && !sourceLine.startsWith('#');
    return isSpoken ? [parseLine(sourceLine, `${fileName}:${index + 1}`)] : [];
  });
}
