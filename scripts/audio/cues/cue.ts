import type { Signal } from '../dsp/signal';

export interface Cue {
  /** File name without the extension. */
  name: string;
  signal: Signal;
  /** RMS level in dBFS of the loudest 100 ms, measured through the phone speaker high-pass. */
  levelDb: number;
}
