import { existsSync } from 'node:fs';
import path from 'node:path';

import { decodeFile } from '../io/ffmpeg';
import type { Prompt } from './prompts';
import { type Speech, trimSpeech } from './speech';
import { synthesizeSpeech } from './syntheticVoice';

/** Loads a narrator's recording, or the synthetic voice when recordingsDirectory is undefined. */
export function loadSpeech(prompt: Prompt, recordingsDirectory: string | undefined): Speech {
  const filePath =
    recordingsDirectory === undefined
      ? synthesizeSpeech(prompt.text)
      : path.join(recordingsDirectory, prompt.recordingPath);
  if (!existsSync(filePath)) {
    throw new Error(`recording ${filePath} does not exist; its text is "${prompt.text}"`);
  }
  const [signal = new Float32Array()] = decodeFile(filePath, 1);
  return trimSpeech(signal, filePath);
}
