import path from 'node:path';

export const AUDIO_DIRECTORY = path.resolve(__dirname, '../../assets/audio');
export const CUES_DIRECTORY = path.join(AUDIO_DIRECTORY, 'cues');
export const GUIDED_DIRECTORY = path.join(AUDIO_DIRECTORY, 'guided');
export const SOUNDS_DIRECTORY = path.join(AUDIO_DIRECTORY, 'sounds');
export const GAINS_PATH = path.join(SOUNDS_DIRECTORY, 'gains.json');

export function getSoundPath(soundId: string): string {
  return path.join(SOUNDS_DIRECTORY, `${soundId}.m4a`);
}
