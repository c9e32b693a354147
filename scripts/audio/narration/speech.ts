import { applyFades, convertToSampleCount, getWindowedRms, type Signal } from '../dsp/signal';

export interface Speech {
  /** Starts with the first word, and continues past speechSec while the room's reverb decays. */
  signal: Signal;
  speechSec: number;
}

const WINDOW_SEC = 0.01;
/** A window is speech when it is within 40 dB of the loudest one. */
const SPEECH_RMS_RATIO = 0.01;
/** Kept before the first speech window, so that a weak first consonant is not cut. */
const ONSET_SEC = 0.03;
const DECAY_SEC = 0.4;

/** Removes the silence around an utterance. name identifies signal in the error message. */
export function trimSpeech(signal: Signal, name: string): Speech {
  const levels = getWindowedRms(signal, WINDOW_SEC);
  const threshold = Math.max(...levels) * SPEECH_RMS_RATIO;
  const speechFlags = levels.map((level) => level > threshold);
  if (!speechFlags.includes(true)) {
    throw new RangeError(`${name} must contain speech, received silence`);
  }
  const startSec = Math.max(0, speechFlags.indexOf(true) * WINDOW_SEC - ONSET_SEC);
  const endSec = (speechFlags.lastIndexOf(true) + 1) * WINDOW_SEC;

  // The copy has a fixed length, so the fade-out spares a recording that ends with its last word.
  const trimmed = new Float32Array(convertToSampleCount(endSec - startSec + DECAY_SEC));
  const startIndex = convertToSampleCount(startSec);
  trimmed.set(signal.subarray(startIndex, startIndex + trimmed.length));
  return {
    signal: applyFades(trimmed, WINDOW_SEC, DECAY_SEC),
    speechSec: endSec - startSec,
  };
}
