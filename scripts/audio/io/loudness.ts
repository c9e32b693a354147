import type { Signal } from '../dsp/signal';
import { pipeToFfmpeg, runFfmpeg } from './ffmpeg';

export interface Measurement {
  /** Integrated loudness according to EBU R 128. */
  loudnessLufs: number;
  peakDb: number;
  /** Length of the decoded samples, which can differ from the length that the container states. */
  durationSec: number;
  sampleRateHz: number;
  isStereo: boolean;
}

interface MeasureOptions {
  /** A true peak needs oversampling, which is several times slower. */
  peakMode?: 'sample' | 'true';
  /** An ffmpeg filter to apply before the meter. */
  filter?: string;
}

const METER = 'ebur128=framelog=verbose';
const SAMPLE_COUNTER = 'astats=measure_perchannel=none:measure_overall=Number_of_samples';
const NULL_OUTPUT = ['-f', 'null', '-'];
const LOUDNESS_PATTERN = /I:\s+(\S+) LUFS/;

function parseNumber(log: string, pattern: RegExp): number {
  const text = pattern.exec(log)?.[1];
  if (text === undefined) throw new Error(`ffmpeg log does not match pattern ${pattern}: ${log}`);
  return text === '-inf' ? -Infinity : Number(text);
}

/** Returns the integrated loudness of channels in LUFS. */
export function measureSignalLoudness(channels: readonly Signal[]): number {
  const { stderr } = pipeToFfmpeg(channels, ['-af', METER, ...NULL_OUTPUT]);
  return parseNumber(stderr, LOUDNESS_PATTERN);
}

/** Decodes a whole file and measures it in one pass. */
export function measureFile(filePath: string, options: MeasureOptions = {}): Measurement {
  const { peakMode = 'sample', filter = 'anull' } = options;
  const filters = [SAMPLE_COUNTER, filter, `${METER}:peak=${peakMode}`].join(',');
  const { stderr } = runFfmpeg(['-xerror', '-i', filePath, '-af', filters, ...NULL_OUTPUT]);
  // The first stream that the log describes is the input.
  const sampleRateHz = parseNumber(stderr, /Audio: .*?(\d+) Hz/);
  return {
    loudnessLufs: parseNumber(stderr, LOUDNESS_PATTERN),
    peakDb: parseNumber(stderr, /Peak:\s+(\S+) dBFS/),
    durationSec: parseNumber(stderr, /Number of samples: (\d+)/) / sampleRateHz,
    sampleRateHz,
    isStereo: /Audio: .* Hz, stereo/.test(stderr),
  };
}
