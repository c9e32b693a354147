import path from 'node:path';

import { convertDbToGain, getRamp } from '../dsp/math';
import { convertToSampleCount, createSignal, mixSignal, type Signal } from '../dsp/signal';
import { decodeFile } from '../io/ffmpeg';
import { CUES_DIRECTORY } from '../paths';
import { normalizeLoudness } from './loudness';

interface Clip {
  signal: Signal;
  startSec: number;
}

/** A fade lowers the voice line by line and leaves the tail silent. */
export type Ending = 'bell' | 'fade';

const TAIL_SEC = 8;
const BELL_PATH = path.join(CUES_DIRECTORY, 'bell-singing-bowl-interval.wav');
const FADE_SEC = 300;
const FADE_DEPTH_DB = -12;

function getFadeGain(remainingSec: number): number {
  return convertDbToGain(FADE_DEPTH_DB * getRamp(1 - remainingSec / FADE_SEC));
}

/** Returns the clips at narration loudness over durationSec, followed by the tail. */
export function mixTrack(clips: readonly Clip[], durationSec: number, ending: Ending): Signal {
  const voice = createSignal(durationSec + TAIL_SEC);
  for (const { signal, startSec } of clips) {
    mixSignal(voice, signal, ending === 'fade' ? getFadeGain(durationSec - startSec) : 1, startSec);
  }
  // The bell is added after normalization, so it keeps the level that it has in a timer session.
  const track = normalizeLoudness(voice);
  if (ending === 'bell') {
    const [bell = new Float32Array()] = decodeFile(BELL_PATH, 1);
    mixSignal(track.subarray(-convertToSampleCount(TAIL_SEC)), bell);
  }
  return track;
}
