import type { Signal } from '../dsp/signal';
import { mapChannels, type Stereo } from '../dsp/stereo';
import { pipeToFfmpeg, runFfmpeg } from './ffmpeg';

export interface Encoding {
  bitRateKbps: number;
  /** Whether the sound consists of sustained tones rather than noise and transients. */
  isTonal?: boolean;
}

const AAC_FRAME_SIZE = 1024;
/** Long enough for the encoder's rate control to settle before the first frame that is kept. */
const PADDING_FRAME_COUNT = 96;
const PADDING_SIZE = PADDING_FRAME_COUNT * AAC_FRAME_SIZE;
const CUTOFF_HZ = 15000;
/** On sustained tones, ffmpeg's default AAC coder adds about 30 dB more noise than these options. */
const TONAL_CODER_ARGS = ['-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0', '-aac_tns', '0'];

function padCircularly(loop: Signal): Signal {
  const padded = new Float32Array(loop.length + 2 * PADDING_SIZE);
  padded.set(loop.subarray(-PADDING_SIZE));
  padded.set(loop, PADDING_SIZE);
  padded.set(loop.subarray(0, PADDING_SIZE), PADDING_SIZE + loop.length);
  return padded;
}

function splitAdtsPackets(stream: Buffer): Buffer[] {
  const packets: Buffer[] = [];
  let offset = 0;
  while (offset < stream.length) {
    // The packet length is the 13-bit field at bits 30 to 42 of the ADTS header.
    const byteCount = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    packets.push(stream.subarray(offset, offset + byteCount));
    offset += byteCount;
  }
  return packets;
}

/**
 * Writes loop as AAC that decodes without a discontinuity at the join. Each decoded frame depends
 * on two packets, so the loop is encoded with its own continuation on both sides, and its last
 * packet is repeated as the priming packet, which the container's edit list skips.
 */
export function encodeLoop(loop: Stereo, encoding: Encoding, filePath: string): void {
  const { bitRateKbps, isTonal = false } = encoding;
  const { stdout } = pipeToFfmpeg(mapChannels(loop, padCircularly), [
    ...['-c:a', 'aac', '-b:a', `${bitRateKbps}k`, '-cutoff', `${CUTOFF_HZ}`],
    ...(isTonal ? TONAL_CODER_ARGS : []),
    ...['-flags', '+bitexact', '-f', 'adts', '-'],
  ]);
  // The stream starts with the encoder's own priming packet.
  const startIndex = 1 + PADDING_FRAME_COUNT;
  const endIndex = startIndex + loop[0].length / AAC_FRAME_SIZE;
  const packets = splitAdtsPackets(stdout).slice(startIndex, endIndex);
  runFfmpeg(
    [
      ...['-f', 'aac', '-i', '-', '-c:a', 'copy'],
      ...['-bsf:a', `aac_adtstoasc,setts=ts=TS-${AAC_FRAME_SIZE}`],
      ...['-fflags', '+bitexact', '-movflags', '+faststart', filePath],
    ],
    Buffer.concat([...packets.slice(-1), ...packets]),
  );
}
