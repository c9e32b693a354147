import type { CueId, Timeline } from './timeline';

export const SAMPLE_RATE_HZ = 24_000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTE_LENGTH = 44;

/** The tail keeps a locked phone awake while the session is saved. */
export const MIN_TAIL_SEC = 5;

/** A file of `byteLength` bytes that holds zeros wherever it has no chunk. */
export interface SparseFile {
  byteLength: number;
  /** In ascending order and never overlapping. The last chunk ends at `byteLength`. */
  chunks: { byteOffset: number; bytes: Uint8Array }[];
}

function convertSecondsToBytes(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE;
}

/** Returns the header of a mono 16-bit WAV file at `SAMPLE_RATE_HZ`. */
export function createWavHeader(dataByteLength: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_LENGTH);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTE_LENGTH - 8 + dataByteLength, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Length of the format chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataByteLength, true);
  return header;
}

/** Lays out `timeline` as a WAV file. `samplesByCueId` holds each cue's PCM bytes, without a header. */
export function renderTrack(
  timeline: Timeline,
  samplesByCueId: ReadonlyMap<CueId, Uint8Array>,
): SparseFile {
  const cueChunks: SparseFile['chunks'] = [];
  let cuesEndOffset = WAV_HEADER_BYTE_LENGTH;
  for (const { cueId, offsetSec, maxDurationSec = Infinity } of timeline.cues) {
    const bytes = samplesByCueId.get(cueId);
    if (!bytes) throw new Error(`samplesByCueId has no entry for cueId "${cueId}"`);
    if (bytes.length > convertSecondsToBytes(maxDurationSec)) continue;
    const byteOffset = WAV_HEADER_BYTE_LENGTH + convertSecondsToBytes(offsetSec);
    cueChunks.push({ byteOffset, bytes });
    cuesEndOffset = byteOffset + bytes.length;
  }

  // A final silent sample gives the file its full length when the tail is silence.
  const finalSampleOffset = Math.max(
    cuesEndOffset,
    WAV_HEADER_BYTE_LENGTH + convertSecondsToBytes(timeline.endSec + MIN_TAIL_SEC),
  );
  const byteLength = finalSampleOffset + BYTES_PER_SAMPLE;
  return {
    byteLength,
    chunks: [
      { byteOffset: 0, bytes: createWavHeader(byteLength - WAV_HEADER_BYTE_LENGTH) },
      ...cueChunks,
      { byteOffset: finalSampleOffset, bytes: new Uint8Array(BYTES_PER_SAMPLE) },
    ],
  };
}

/** Returns the bytes that `file` takes on a file system that stores no runs of zeros. */
export function getStoredByteCount(file: SparseFile): number {
  return file.chunks.reduce((total, chunk) => total + chunk.bytes.length, 0);
}
