import { Asset } from 'expo-asset';
import type { SparseFile } from '../../domain/sessionTrack';
import type { TrackStorage } from '../../services/trackStorage';

/** Returns 256 MB of zeros, more than any track, which all refer to one block of 64 kB. */
function createSilence(): Blob {
  const repeatBlob = (blob: Blob): Blob => new Blob(Array.from({ length: 16 }, () => blob));
  return repeatBlob(repeatBlob(repeatBlob(new Blob([new Uint8Array(1 << 16)]))));
}

/** A blob only refers to its parts, so neither a gap nor a repeated cue is copied. */
function createSparseBlob(file: SparseFile, silence: Blob): Blob {
  const blobByBytes = new Map<Uint8Array, Blob>();
  const parts: Blob[] = [];
  let endOffset = 0;
  for (const { byteOffset, bytes } of file.chunks) {
    parts.push(silence.slice(0, byteOffset - endOffset));
    const blob = blobByBytes.get(bytes) ?? new Blob([bytes.slice()]);
    blobByBytes.set(bytes, blob);
    parts.push(blob);
    endOffset = byteOffset + bytes.length;
  }
  return new Blob(parts, { type: 'audio/wav' });
}

/** Keeps tracks as object URLs, because expo-file-system has no files in the browser. */
export function createBrowserTrackStorage(): TrackStorage {
  const silence = createSilence();
  return {
    async readAsset(assetId) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    getFreeByteCount: () => Infinity,
    writeTrack: async (_name, file) => URL.createObjectURL(createSparseBlob(file, silence)),
    deleteTrack: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page.
    deleteAllTracks: () => Promise.resolve(),
  };
}
