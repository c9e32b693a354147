import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openNodeHandle } from '../../scripts/benchmark/openNodeHandle';
import { writeSparseFile } from './writeSparseFile';

const SPARSE_FILE = {
  byteLength: 8,
  chunks: [
    { byteOffset: 0, bytes: Uint8Array.of(1, 2) },
    { byteOffset: 6, bytes: Uint8Array.of(3, 4) },
  ],
};

test('leaves zeros between the chunks of a real file', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'track-'));
  const handle = openNodeHandle(path.join(directory, 'track.wav'));
  writeSparseFile(handle, SPARSE_FILE);
  handle.close();
  expect([...readFileSync(path.join(directory, 'track.wav'))]).toEqual([1, 2, 0, 0, 0, 0, 3, 4]);
  rmSync(directory, { recursive: true });
});

test('refuses a handle that appends instead of seeking', () => {
  const handle = { offset: 0, size: 0, writeBytes: (bytes) => (handle.size += bytes.length) };
  expect(() => writeSparseFile(handle, SPARSE_FILE)).toThrow('must have 8 bytes, found 4');
});
