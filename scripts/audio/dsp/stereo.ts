import { convertDbToGain } from './math';
import {
  applyEnvelope,
  createSignal,
  getRms,
  mixSignal,
  SAMPLE_RATE,
  type Curve,
  type Signal,
} from './signal';

export type Stereo = readonly [left: Signal, right: Signal];

export interface Placement {
  startSec?: number;
  gain?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
}

export interface Layer {
  stereo: Stereo;
  /** RMS level over the whole layer, relative to the other layers of the mix. */
  levelDb: number;
}

export function createStereo(durationSec: number): Stereo {
  return [createSignal(durationSec), createSignal(durationSec)];
}

export function getDurationSec([left]: Stereo): number {
  return left.length / SAMPLE_RATE;
}

export function mapChannels(stereo: Stereo, mapChannel: (channel: Signal) => Signal): Stereo {
  return [mapChannel(stereo[0]), mapChannel(stereo[1])];
}

export function applyStereoEnvelope(stereo: Stereo, getGain: Curve): Stereo {
  return mapChannels(stereo, (channel) => applyEnvelope(channel, getGain));
}

/** Adds a mono or stereo source to target with constant-power panning, wrapping at the end. */
export function mixStereo(target: Stereo, source: Signal | Stereo, placement: Placement): void {
  const { startSec = 0, gain = 1, pan = 0 } = placement;
  const [left, right] = source instanceof Float32Array ? [source, source] : source;
  const angle = ((pan + 1) * Math.PI) / 4;
  mixSignal(target[0], left, gain * Math.SQRT2 * Math.cos(angle), startSec);
  mixSignal(target[1], right, gain * Math.SQRT2 * Math.sin(angle), startSec);
}

/** Normalizes each layer to its levelDb and sums them. All layers have the same duration. */
export function mixLayers(layers: readonly [Layer, ...Layer[]]): Stereo {
  const output = createStereo(getDurationSec(layers[0].stereo));
  for (const { stereo, levelDb } of layers) {
    const rms = Math.hypot(...stereo.map(getRms)) / Math.SQRT2;
    mixStereo(output, stereo, { gain: convertDbToGain(levelDb) / rms });
  }
  return output;
}
