import { spawnSync } from 'node:child_process';

import { SAMPLE_RATE, type Signal } from '../dsp/signal';

interface FfmpegOutput {
  stdout: Buffer;
  stderr: string;
}

/** Runs ffmpeg to completion and throws if it fails. */
export function runFfmpeg(args: string[], input?: Uint8Array): FfmpegOutput {
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', '-y', ...args],
    { input, maxBuffer: 2 ** 30 },
  );
  if (status !== 0) {
    const reason = stderr?.toString() || error?.message;
    throw new Error(`ffmpeg ${args.join(' ')} exited with status ${status}: ${reason}`);
  }
  return { stdout, stderr: stderr.toString() };
}

function getRawFormatArgs(channelCount: number): string[] {
  return ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', `${channelCount}`];
}

/** Pipes channels of equal length into ffmpeg, which processes them according to outputArgs. */
export function pipeToFfmpeg(channels: readonly Signal[], outputArgs: string[]): FfmpegOutput {
  const interleaved = new Float32Array(channels.length * (channels[0]?.length ?? 0));
  channels.forEach((channel, channelIndex) => {
    channel.forEach((sample, index) => {
      interleaved[index * channels.length + channelIndex] = sample;
    });
  });
  const args = [...getRawFormatArgs(channels.length), '-i', '-', ...outputArgs];
  return runFfmpeg(args, new Uint8Array(interleaved.buffer));
}

/** Decodes a file to channelCount signals at SAMPLE_RATE, through an optional ffmpeg filter. */
export function decodeFile(filePath: string, channelCount: number, filter = 'anull'): Signal[] {
  const { stdout } = runFfmpeg([
    '-i',
    filePath,
    '-af',
    filter,
    ...getRawFormatArgs(channelCount),
    '-',
  ]);
  // The copy aligns the bytes, which a view into a pooled Buffer does not guarantee.
  const interleaved = new Float32Array(new Uint8Array(stdout).buffer);
  return Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(interleaved.length / channelCount).map(
      (_sample, index) => interleaved[index * channelCount + channelIndex] ?? 0,
    ),
  );
}
