export interface GuidedMeditation {
  id: string;
  title: string;
  subtitle: string;
  durationSec: number;
  proOnly: boolean;
}

export interface Caption {
  startSec: number;
  endSec: number;
  text: string;
}

/** How long a caption stays after its line has been spoken, for a slow reader. */
const CAPTION_HOLD_SEC = 4;

/** Returns the line being spoken at `positionSec`, or `null` in a silence. `captions` are sorted. */
export function findCaption(captions: Caption[], positionSec: number): string | null {
  const caption = captions.filter(({ startSec }) => startSec <= positionSec).at(-1);
  return caption && positionSec < caption.endSec + CAPTION_HOLD_SEC ? caption.text : null;
}
