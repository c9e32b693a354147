import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const RENDERER_PATH = path.join(__dirname, 'render_voice.py');
const CACHE_DIRECTORY = path.join(os.tmpdir(), 'stillspring-voice-cache');

/** The key covers the renderer's source, so a change to the voice invalidates the cache. */
function getCachePath(text: string): string {
  const key = createHash('sha256').update(readFileSync(RENDERER_PATH)).update(text).digest('hex');
  return path.join(CACHE_DIRECTORY, `${key}.wav`);
}

/** Returns the path of a WAV file in which the synthetic voice speaks text. */
export function synthesizeSpeech(text: string): string {
  const cachePath = getCachePath(text);
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const pythonPath = process.env.VOICE_PYTHON ?? 'python3';
    execFileSync(pythonPath, [RENDERER_PATH, text, cachePath], { stdio: 'pipe' });
  }
  return cachePath;
}
