import { Asset } from 'expo-asset';
import type { SparseFile } from '../../domain/sessionTrack';
import type { TrackStorage } from '../../services/trackStorage';

const SILENCE_BLOCK_BYTE_LENGTH = 1 << 18;

/** A blob refers to the blobs that it is made of, so every gap shares one block of zeros. */
function createSparseBlob(file: SparseFile, silenceBlock: Blob): Blob {
  const blobByBytes = new Map<Uint8Array, Blob>();
  const parts: Blob[] = [];
  let endOffset = 0;
  for (const { byteOffset, bytes } of file.chunks) {
    for (let gap = byteOffset - endOffset; gap > 0; gap -= silenceBlock.size) {
      parts.push(gap >= silenceBlock.size ? silenceBlock : silenceBlock.slice(0, gap));
    }
    const blob = blobByBytes.get(bytes) ?? new Blob([bytes.slice()]);
    blobByBytes.set(bytes, blob);
    parts.push(blob);
    endOffset = byteOffset + bytes.length;
  }
  return new Blob(parts, { type: 'audio/wav' });
}

/** Keeps tracks as object URLs, because expo-file-system has no files in the browser. */
export function createBrowserTrackStorage(): TrackStorage {
  const silenceBlock = new Blob([new Uint8Array(SILENCE_BLOCK_BYTE_LENGTH)]);
  return {
    async readAsset(assetId) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    getFreeByteCount: () => Infinity,
    writeTrack: async (_name, file) => URL.createObjectURL(createSparseBlob(file, silenceBlock)),
    deleteTrack: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page.
    deleteAllTracks: () => Promise.resolve(),
  };
}
