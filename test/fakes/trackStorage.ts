import { readFileSync } from 'node:fs';

/** Reads the real cue files, and keeps written tracks in memory. */
export function createFakeTrackStorage() {
  const trackStorage = {
    freeByteCount: 1e10,
    filesByUri: new Map(),
    readAsset: async (filePath) => new Uint8Array(readFileSync(filePath)),
    getFreeByteCount: () => trackStorage.freeByteCount,
    async writeTrack(name, file) {
      trackStorage.filesByUri.set(`file:///${name}`, file);
      return `file:///${name}`;
    },
    deleteTrack: async (uri) => void trackStorage.filesByUri.delete(uri),
    deleteAllTracks: async () => trackStorage.filesByUri.clear(),
  };
  return trackStorage;
}
