import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDocuments } from './documents';
import { createTrackStorage } from './trackStorage';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// expo-file-system's own JavaScript runs, above the in-memory file system that it ships for Jest.
function createCachedFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('track storage', () => {
  const TRACK = { byteLength: 2, chunks: [{ byteOffset: 0, bytes: Uint8Array.of(1, 2) }] };

  test('reads the local copy of a bundled asset', async () => {
    const localUri = createCachedFile('bell.wav', 'RI').uri;
    Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
    expect([...(await createTrackStorage().readAsset(1))]).toEqual([82, 73]);
  });

  test('writes a track that can be read at its URI', async () => {
    const uri = await createTrackStorage().writeTrack('first.wav', TRACK);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2]);
  });

  test('deletes every track', async () => {
    const uri = await createTrackStorage().writeTrack('second.wav', TRACK);
    await createTrackStorage().deleteAllTracks();
    expect(new File(uri).exists).toBe(false);
  });
});

describe('documents', () => {
  const CSV_DOCUMENT = { name: 'sessions.csv', mimeType: 'text/csv', text: 'Title' };

  test('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createDocuments().pickDocument()).toBeNull();
  });

  test('gives the name, size and text of the picked file', async () => {
    const { uri } = createCachedFile('DocumentPicker/copy', 'Title');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'log.csv', uri }] });
    const { name, byteLength, readText } = await createDocuments().pickDocument();
    expect([name, byteLength, await readText()]).toEqual(['log.csv', 5, 'Title']);
  });

  test('shares a file that holds the text', async () => {
    await createDocuments().shareDocument(CSV_DOCUMENT);
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('Title');
  });

  test('deletes the copies of shared and picked files', async () => {
    const pickedFile = createCachedFile('DocumentPicker/copy', 'Title');
    await createDocuments().shareDocument(CSV_DOCUMENT);
    await createDocuments().deleteCachedDocuments();
    expect([pickedFile.exists, new File(shareAsync.mock.lastCall[0]).exists]).toEqual([
      false,
      false,
    ]);
  });
});
