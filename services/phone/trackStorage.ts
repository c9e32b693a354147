import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { TrackStorage } from '../trackStorage';
import { writeSparseFile } from './writeSparseFile';

export function createTrackStorage(): TrackStorage {
  const directory = new Directory(Paths.cache, 'tracks');
  return {
    async readAsset(assetId) {
      // For a bundled asset this makes a local copy; nothing is downloaded.
      const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
      return new File(localUri ?? uri).bytes();
    },
    getFreeByteCount: () => Paths.availableDiskSpace,
    async writeTrack(name, sparseFile) {
      const file = new File(directory, name);
      file.create({ intermediates: true });
      const handle = file.open();
      try {
        writeSparseFile(handle, sparseFile);
      } catch (error) {
        file.delete();
        throw error;
      } finally {
        handle.close();
      }
      return file.uri;
    },
    deleteTrack: async (uri) => new File(uri).delete(),
    async deleteAllTracks() {
      if (directory.exists) directory.delete();
    },
  };
}
