import type { ScriptLine } from './script';

export interface SpokenLine extends ScriptLine {
  speechSec: number;
}

export interface Layout<Line> {
  lines: (Line & { startSec: number; endSec: number })[];
  /** The factor applied to every flexible pause. */
  pauseScale: number;
}

/** Silence before the first line. */
export const LEAD_IN_SEC = 2;

// Outside this range the pauses no longer resemble the written ones, and the script needs editing.
const MIN_PAUSE_SCALE = 0.6;
const MAX_PAUSE_SCALE = 1.6;

function getPauseScale(lines: readonly SpokenLine[], durationSec: number): number {
  let fixedSec = LEAD_IN_SEC;
  let flexibleSec = 0;
  for (const { speechSec, pauseSec, isPauseFlexible } of lines) {
    fixedSec += speechSec;
    if (isPauseFlexible) flexibleSec += pauseSec;
    else fixedSec += pauseSec;
  }
  if (flexibleSec === 0) {
    throw new RangeError('lines must contain a flexible pause longer than 0 s');
  }
  const pauseScale = (durationSec - fixedSec) / flexibleSec;
  if (pauseScale < MIN_PAUSE_SCALE || pauseScale > MAX_PAUSE_SCALE) {
    throw new RangeError(
      `pauseScale must be from ${MIN_PAUSE_SCALE} to ${MAX_PAUSE_SCALE}, ` +
        `received ${pauseScale.toFixed(2)} for durationSec ${durationSec}`,
    );
  }
  return pauseScale;
}

/** Times the lines, scaling the flexible pauses so that the last pause ends at durationSec. */
export function layOutLines<Line extends SpokenLine>(
  lines: readonly Line[],
  durationSec: number,
): Layout<Line> {
  const pauseScale = getPauseScale(lines, durationSec);
  let nextStartSec = LEAD_IN_SEC;
  const timedLines = lines.map((line) => {
    const startSec = nextStartSec;
    const endSec = startSec + line.speechSec;
    nextStartSec = endSec + line.pauseSec * (line.isPauseFlexible ? pauseScale : 1);
    return { ...line, startSec, endSec };
  });
  return { lines: timedLines, pauseScale };
}
