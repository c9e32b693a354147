import { CUE_SAMPLE_RATE } from '../formats';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

/** Returns the canonical header of a mono 16-bit PCM file at CUE_SAMPLE_RATE. */
export function createCueHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(CUE_SAMPLE_RATE, 24);
  header.writeUInt32LE(CUE_SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}
