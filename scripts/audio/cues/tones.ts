import { renderStrike, type Mode } from '../dsp/modal';
import { Random } from '../dsp/random';
import { applyFades, createSignal, mixSignal } from '../dsp/signal';
import type { Cue } from './cue';

interface Tone {
  name: string;
  notesHz: number[];
  durationSec: number;
  attackSec: number;
  levelDb: number;
}

const G4_HZ = 392;
const C5_HZ = 523.25;
const D5_HZ = 587.33;
const G5_HZ = 783.99;

const TONES: Tone[] = [
  { name: 'inhale', notesHz: [G4_HZ, D5_HZ], durationSec: 0.94, attackSec: 0.03, levelDb: -19 },
  { name: 'exhale', notesHz: [D5_HZ, G4_HZ], durationSec: 0.94, attackSec: 0.03, levelDb: -19 },
  { name: 'hold', notesHz: [C5_HZ], durationSec: 0.44, attackSec: 0.025, levelDb: -19 },
  { name: 'count', notesHz: [G5_HZ], durationSec: 0.18, attackSec: 0.004, levelDb: -20.5 },
];

/** A tuned bar. The overtones carry the low notes on a phone speaker. */
const BAR_MODES: Mode[] = [
  { ratio: 1, gain: 1, t60Sec: 2.4, beatHz: 0.6 },
  { ratio: 2, gain: 0.3, t60Sec: 1.5, beatHz: 1.1 },
  { ratio: 3, gain: 0.1, t60Sec: 0.8, beatHz: 1.7 },
  { ratio: 4, gain: 0.07, t60Sec: 0.5, beatHz: 2.3 },
];
const MALLET_CUTOFF_HZ = 2000;
const NOTE_INTERVAL_SEC = 0.26;
/** A note that another follows is damped early, so the direction of the interval stays clear. */
const LEADING_NOTE_DURATION_SEC = 0.55;

function renderTone({ name, notesHz, durationSec, attackSec, levelDb }: Tone): Cue {
  const random = new Random(name);
  const signal = createSignal(durationSec);
  notesHz.forEach((fundamentalHz, index) => {
    const startSec = index * NOTE_INTERVAL_SEC;
    const isLastNote = index === notesHz.length - 1;
    const noteSec = isLastNote ? durationSec - startSec : LEADING_NOTE_DURATION_SEC;
    const strike = { durationSec: noteSec, malletCutoffHz: MALLET_CUTOFF_HZ };
    const note = renderStrike({ fundamentalHz, modes: BAR_MODES }, strike, random);
    mixSignal(signal, applyFades(note, attackSec, noteSec * 0.85), 1, startSec);
  });
  return { name: `tone-${name}`, signal, levelDb };
}

export function renderTones(): Cue[] {
  return TONES.map(renderTone);
}
