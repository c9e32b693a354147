import { TWO_PI } from '../dsp/math';
import { Random } from '../dsp/random';
import { applyFades, createNoise, createSignal, type Signal } from '../dsp/signal';
import { findJoinDefects } from './join';

const LOOP_SEC = 8;

function createSine(frequencyHz: number): Signal {
  return createSignal(LOOP_SEC, (timeSec) => Math.sin(TWO_PI * frequencyHz * timeSec));
}

function createNoiseLoop(): Signal {
  return createNoise(LOOP_SEC, new Random('join'));
}

test('accepts a sine with a whole number of cycles', () => {
  expect(findJoinDefects(createSine(400))).toEqual([]);
});

test('accepts stationary noise', () => {
  expect(findJoinDefects(createNoiseLoop())).toEqual([]);
});

test('reports a click when a sine ends in mid-cycle', () => {
  expect(findJoinDefects(createSine(400.03))).toEqual([expect.stringContaining('click')]);
});

test('reports a dip when the loop fades at its ends', () => {
  const loop = applyFades(createNoiseLoop(), 0.05, 0.05);
  expect(findJoinDefects(loop)).toEqual([expect.stringContaining('dip')]);
});

test('reports a dip when the loop ends in encoder padding', () => {
  const loop = createNoiseLoop().fill(0, -512);
  expect(findJoinDefects(loop)).toEqual([expect.stringContaining('dip')]);
});
