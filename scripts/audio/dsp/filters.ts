import { TWO_PI } from './math';
import { convertToSampleCount, SAMPLE_RATE, type Curve, type Signal } from './signal';

export interface Filter {
  type: 'lowpass' | 'bandpass' | 'highpass';
  frequencyHz: number | Curve;
  /** Quality factor. The default gives a Butterworth response. */
  q?: number;
}

/** Number of samples between evaluations of a time-varying frequency. */
const CONTROL_INTERVAL = 32;
const LOOP_WARM_UP_SEC = 1;

/**
 * Returns a function that filters consecutive blocks, keeping its state between them.
 * The trapezoidal state-variable topology stays stable while frequencyHz is modulated.
 */
function createFilterProcessor(filter: Filter): (block: Signal, startSec: number) => Signal {
  const { type, frequencyHz, q = Math.SQRT1_2 } = filter;
  const damping = 1 / q;
  const state = { band: 0, low: 0 };

  return (block, startSec) => {
    const output = new Float32Array(block.length);
    let coefficient = 0;
    for (let index = 0; index < block.length; index += 1) {
      if (index % CONTROL_INTERVAL === 0) {
        const currentHz =
          typeof frequencyHz === 'number'
            ? frequencyHz
            : frequencyHz(startSec + index / SAMPLE_RATE);
        coefficient = Math.tan((TWO_PI * currentHz) / (2 * SAMPLE_RATE));
      }
      const input = block[index] ?? 0;
      const high =
        (input - (damping + coefficient) * state.band - state.low) /
        (1 + coefficient * (coefficient + damping));
      const band = coefficient * high + state.band;
      const low = coefficient * band + state.low;
      state.band = band + coefficient * high;
      state.low = low + coefficient * band;

      if (type === 'lowpass') output[index] = low;
      else if (type === 'highpass') output[index] = high;
      else output[index] = band * damping;
    }
    return output;
  };
}

/** Applies filters in series to a one-shot signal. */
export function filterSignal(signal: Signal, ...filters: Filter[]): Signal {
  return filters.reduce((input, filter) => createFilterProcessor(filter)(input, 0), signal);
}

/** Filters a loop, starting from the state that its end leaves, so the join stays continuous. */
export function filterLoop(loop: Signal, filter: Filter): Signal {
  const processBlock = createFilterProcessor(filter);
  processBlock(loop.subarray(-convertToSampleCount(LOOP_WARM_UP_SEC)), -LOOP_WARM_UP_SEC);
  return processBlock(loop, 0);
}
