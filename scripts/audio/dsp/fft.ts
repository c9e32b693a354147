import { TWO_PI } from './math';

export interface ComplexArray {
  real: Float32Array;
  imaginary: Float32Array;
}

export function createComplexArray(size: number): ComplexArray {
  return { real: new Float32Array(size), imaginary: new Float32Array(size) };
}

function applyBitReversal(values: Float32Array): void {
  const shift = 32 - Math.log2(values.length);
  let reversedBits = 0;
  for (let index = 1; index < values.length; index += 1) {
    // Increments reversedBits from its most significant bit down.
    reversedBits ^= -0x80000000 >> Math.clz32(~reversedBits);
    const reversedIndex = reversedBits >>> shift;
    if (index < reversedIndex) {
      const value = values[index] ?? 0;
      values[index] = values[reversedIndex] ?? 0;
      values[reversedIndex] = value;
    }
  }
}

/** In-place radix-2 FFT. The length must be a power of two. */
export function applyFft({ real, imaginary }: ComplexArray): void {
  applyBitReversal(real);
  applyBitReversal(imaginary);
  for (let span = 1; span < real.length; span *= 2) {
    const stepCos = Math.cos(TWO_PI / (2 * span));
    const stepSin = -Math.sin(TWO_PI / (2 * span));
    for (let start = 0; start < real.length; start += 2 * span) {
      let cos = 1;
      let sin = 0;
      for (let even = start; even < start + span; even += 1) {
        const odd = even + span;
        const oddReal = (real[odd] ?? 0) * cos - (imaginary[odd] ?? 0) * sin;
        const oddImaginary = (real[odd] ?? 0) * sin + (imaginary[odd] ?? 0) * cos;
        real[odd] = (real[even] ?? 0) - oddReal;
        imaginary[odd] = (imaginary[even] ?? 0) - oddImaginary;
        real[even] = (real[even] ?? 0) + oddReal;
        imaginary[even] = (imaginary[even] ?? 0) + oddImaginary;
        const nextCos = cos * stepCos - sin * stepSin;
        sin = cos * stepSin + sin * stepCos;
        cos = nextCos;
      }
    }
  }
}

/** In-place inverse FFT, without the 1 / length scaling. */
export function applyInverseFft({ real, imaginary }: ComplexArray): void {
  applyFft({ real: imaginary, imaginary: real });
}
