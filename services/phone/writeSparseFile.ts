import type { SparseFile } from '../../domain/sessionTrack';

/** The part of expo-file-system's `FileHandle` that writing needs. */
export interface SeekableHandle {
  offset: number | null;
  readonly size: number | null;
  writeBytes(bytes: Uint8Array): void;
}

/** Seeks over the silence, so that the file system stores only the chunks. */
export function writeSparseFile(handle: SeekableHandle, file: SparseFile): void {
  for (const { byteOffset, bytes } of file.chunks) {
    handle.offset = byteOffset;
    handle.writeBytes(bytes);
  }
  // A handle that appended instead of seeking would put every cue at the wrong time.
  if (handle.size !== file.byteLength) {
    throw new Error(`The written track must have ${file.byteLength} bytes, found ${handle.size}`);
  }
}
