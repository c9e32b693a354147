import type { SparseFile } from '../domain/sessionTrack';

/** Holds the rendered session tracks, in the cache directory. */
export interface TrackStorage {
  readAsset(assetId: number): Promise<Uint8Array>;
  getFreeByteCount(): number;
  /** Resolves to a URI that a player can open. */
  writeTrack(name: string, file: SparseFile): Promise<string>;
  deleteTrack(uri: string): Promise<void>;
  deleteAllTracks(): Promise<void>;
}
