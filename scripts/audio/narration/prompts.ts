import type { ScriptLine } from './script';

/** One utterance for a voice to speak. */
export interface Prompt {
  /** Path of its recording, relative to the recordings directory. */
  recordingPath: string;
  text: string;
}

/** Each recordingPath has the base name of its output file. */
export const CUE_PROMPTS: readonly Prompt[] = [
  { recordingPath: 'cues/voice-inhale.wav', text: 'Breathe in.' },
  { recordingPath: 'cues/voice-hold.wav', text: 'Hold.' },
  { recordingPath: 'cues/voice-exhale.wav', text: 'Breathe out.' },
];

export function createPrompts(id: string, lines: readonly ScriptLine[]): (Prompt & ScriptLine)[] {
  return lines.map((line, index) => ({
    ...line,
    recordingPath: `${id}/${String(index + 1).padStart(3, '0')}.wav`,
  }));
}
