import bellChimeInterval from '../assets/audio/cues/bell-chime-interval.wav';
import bellChime from '../assets/audio/cues/bell-chime.wav';
import bellDeepBowlInterval from '../assets/audio/cues/bell-deep-bowl-interval.wav';
import bellDeepBowl from '../assets/audio/cues/bell-deep-bowl.wav';
import bellSingingBowlInterval from '../assets/audio/cues/bell-singing-bowl-interval.wav';
import bellSingingBowl from '../assets/audio/cues/bell-singing-bowl.wav';
import bellTempleBellInterval from '../assets/audio/cues/bell-temple-bell-interval.wav';
import bellTempleBell from '../assets/audio/cues/bell-temple-bell.wav';
import toneCount from '../assets/audio/cues/tone-count.wav';
import toneExhale from '../assets/audio/cues/tone-exhale.wav';
import toneHold from '../assets/audio/cues/tone-hold.wav';
import toneInhale from '../assets/audio/cues/tone-inhale.wav';
import voiceExhale from '../assets/audio/cues/voice-exhale.wav';
import voiceHold from '../assets/audio/cues/voice-hold.wav';
import voiceInhale from '../assets/audio/cues/voice-inhale.wav';
import type { BellChoice } from '../domain/sessionPlan';
import type { CueId } from '../domain/timeline';

/** Each file has the format of a session track and a header of exactly 44 bytes. */
export const CUE_FILES: Record<CueId, number> = {
  'bell-singing-bowl': bellSingingBowl,
  'bell-singing-bowl-interval': bellSingingBowlInterval,
  'bell-deep-bowl': bellDeepBowl,
  'bell-deep-bowl-interval': bellDeepBowlInterval,
  'bell-temple-bell': bellTempleBell,
  'bell-temple-bell-interval': bellTempleBellInterval,
  'bell-chime': bellChime,
  'bell-chime-interval': bellChimeInterval,
  'tone-count': toneCount,
  'tone-inhale': toneInhale,
  'tone-hold': toneHold,
  'tone-exhale': toneExhale,
  'voice-inhale': voiceInhale,
  'voice-hold': voiceHold,
  'voice-exhale': voiceExhale,
};

export const BELLS: Record<BellChoice, { name: string; description: string }> = {
  'singing-bowl': { name: 'Singing bowl', description: 'Warm and round' },
  'deep-bowl': { name: 'Deep bowl', description: 'Low and grounding' },
  'temple-bell': { name: 'Temple bell', description: 'Clear and bright' },
  chime: { name: 'Chime', description: 'Light and airy' },
  none: { name: 'None', description: 'Begin and end in silence' },
};
