import { createColoredNoise } from './coloredNoise';
import { applyFft, applyInverseFft, createComplexArray, type ComplexArray } from './fft';
import { filterSignal } from './filters';
import { getDecay, getRamp } from './math';
import type { Random } from './random';
import { applyEnvelope, SAMPLE_RATE } from './signal';
import {
  createStereo,
  getDurationSec,
  mapChannels,
  mixLayers,
  mixStereo,
  type Stereo,
} from './stereo';

export interface Reverb {
  t60Sec: number;
  /** Low-pass cutoff halfway through the tail. It starts an octave higher and ends an octave lower. */
  dampingHz: number;
  /** RMS level of the reverberation relative to the direct sound. */
  wetDb: number;
}

const BUILD_UP_SEC = 0.035;

function createImpulseResponse({ t60Sec, dampingHz }: Reverb, random: Random): Stereo {
  const getCutoffHz = (timeSec: number): number => dampingHz * 2 ** (1 - (2 * timeSec) / t60Sec);
  return mapChannels(
    createColoredNoise(t60Sec, () => 1, random),
    (noise) =>
      applyEnvelope(
        filterSignal(noise, { type: 'lowpass', frequencyHz: getCutoffHz }),
        (timeSec) => getRamp(timeSec / BUILD_UP_SEC) * getDecay(timeSec, t60Sec),
      ),
  );
}

function multiplySpectra(target: ComplexArray, factor: ComplexArray): void {
  for (let bin = 0; bin < target.real.length; bin += 1) {
    const real = target.real[bin] ?? 0;
    const imaginary = target.imaginary[bin] ?? 0;
    const factorReal = factor.real[bin] ?? 0;
    const factorImaginary = factor.imaginary[bin] ?? 0;
    target.real[bin] = real * factorReal - imaginary * factorImaginary;
    target.imaginary[bin] = real * factorImaginary + imaginary * factorReal;
  }
}

/**
 * Circular overlap-add convolution of the mono sum of loop. The two channels of the response are
 * the real and imaginary parts of one complex kernel, so a single pass yields both outputs.
 */
function convolveLoop(loop: Stereo, response: Stereo): Stereo {
  const blockSize = 2 ** Math.ceil(Math.log2(response[0].length));
  const kernel = createComplexArray(2 * blockSize);
  kernel.real.set(response[0]);
  kernel.imaginary.set(response[1]);
  applyFft(kernel);

  const mono = loop[0].map((sample, index) => sample + (loop[1][index] ?? 0));
  const output = createStereo(getDurationSec(loop));
  for (let offset = 0; offset < mono.length; offset += blockSize) {
    const block = createComplexArray(2 * blockSize);
    block.real.set(mono.subarray(offset, offset + blockSize));
    applyFft(block);
    multiplySpectra(block, kernel);
    applyInverseFft(block);
    mixStereo(output, [block.real, block.imaginary], { startSec: offset / SAMPLE_RATE });
  }
  return output;
}

/** Returns loop with diffuse reverberation whose tail wraps around the join. */
export function addReverb(loop: Stereo, reverb: Reverb, random: Random): Stereo {
  return mixLayers([
    { stereo: loop, levelDb: 0 },
    { stereo: convolveLoop(loop, createImpulseResponse(reverb, random)), levelDb: reverb.wetDb },
  ]);
}
