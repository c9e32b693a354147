import { convertGainToDb, getPercentile } from '../dsp/math';
import { convertToSampleCount, getPeak, getWindowedRms, type Signal } from '../dsp/signal';

const NEIGHBORHOOD_SEC = 0.25;
/** Samples on each side of the join whose second difference a discontinuity affects. */
const CLICK_RADIUS = 2;
const MAX_CLICK_DB = 3;
/** The short window finds encoder padding, and the long one finds a fade. */
const DIP_WINDOWS_SEC = [0.005, 0.1];
const QUIET_PERCENTILE = 0.02;
const MAX_DIP_DB = 3;

/** Returns the last and first durationSec of loop in playback order, with the join in the middle. */
function getJoinExcerpt(loop: Signal, durationSec: number): Signal {
  const sampleCount = convertToSampleCount(durationSec);
  return Float32Array.from([...loop.subarray(-sampleCount), ...loop.subarray(0, sampleCount)]);
}

/** Returns how far the second difference at the join exceeds its peak in the neighborhood. */
function measureClickDb(loop: Signal): number {
  const excerpt = getJoinExcerpt(loop, NEIGHBORHOOD_SEC);
  const secondDifference = excerpt
    .map((sample, index) => (excerpt[index - 1] ?? 0) - 2 * sample + (excerpt[index + 1] ?? 0))
    .subarray(1, -1);
  const startIndex = secondDifference.length / 2 - CLICK_RADIUS;
  const endIndex = secondDifference.length / 2 + CLICK_RADIUS;
  const joinPeak = getPeak(secondDifference.subarray(startIndex, endIndex));
  return convertGainToDb(joinPeak / getPeak(secondDifference.fill(0, startIndex, endIndex)));
}

/** Returns how far the quieter side of the join falls below the quietest passages of the loop. */
function measureDipDb(loop: Signal, windowSec: number): number {
  const quietRms = getPercentile(getWindowedRms(loop, windowSec), QUIET_PERCENTILE);
  const joinRms = Math.min(...getWindowedRms(getJoinExcerpt(loop, windowSec), windowSec));
  return convertGainToDb(quietRms) - convertGainToDb(joinRms);
}

/** Describes each defect that playback would have where one channel's end meets its start. */
export function findJoinDefects(loop: Signal): string[] {
  const clickDb = measureClickDb(loop);
  const dipDb = Math.max(...DIP_WINDOWS_SEC.map((windowSec) => measureDipDb(loop, windowSec)));
  const defects: string[] = [];
  if (clickDb > MAX_CLICK_DB) defects.push(`click of ${clickDb.toFixed(1)} dB at the join`);
  if (dipDb > MAX_DIP_DB) defects.push(`dip of ${dipDb.toFixed(1)} dB at the join`);
  return defects;
}
