import { interpolateLinear, TWO_PI } from './math';

/** Seeded pseudorandom generator (mulberry32, seeded with the FNV-1a hash of a string). */
export class Random {
  private state = 0x811c9dc5;

  constructor(seed: string) {
    for (const character of seed) {
      this.state = Math.imul(this.state ^ character.charCodeAt(0), 0x01000193);
    }
  }

  /** Returns a uniform value in [min, max). */
  drawUniform(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return interpolateLinear(min, max, ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32);
  }

  /** Returns a value in [min, max) whose logarithm is uniform. */
  drawLogUniform(min: number, max: number): number {
    return min * (max / min) ** this.drawUniform();
  }

  /** Returns an integer from min to max, inclusive. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawUniform(min, max + 1));
  }

  drawNormal(mean = 0, standardDeviation = 1): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.drawUniform()));
    return mean + standardDeviation * radius * Math.cos(this.drawPhase());
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  drawPhase(): number {
    return this.drawUniform(0, TWO_PI);
  }
}
