import anxietyReliefCaptions from '../assets/audio/guided/anxiety-relief.json';
import anxietyReliefFile from '../assets/audio/guided/anxiety-relief.m4a';
import bodyRelaxationCaptions from '../assets/audio/guided/body-relaxation.json';
import bodyRelaxationFile from '../assets/audio/guided/body-relaxation.m4a';
import bodyScanCaptions from '../assets/audio/guided/body-scan.json';
import bodyScanFile from '../assets/audio/guided/body-scan.m4a';
import breathAwarenessCaptions from '../assets/audio/guided/breath-awareness.json';
import breathAwarenessFile from '../assets/audio/guided/breath-awareness.m4a';
import focusCaptions from '../assets/audio/guided/focus.json';
import focusFile from '../assets/audio/guided/focus.m4a';
import gratitudeCaptions from '../assets/audio/guided/gratitude.json';
import gratitudeFile from '../assets/audio/guided/gratitude.m4a';
import morningIntentionCaptions from '../assets/audio/guided/morning-intention.json';
import morningIntentionFile from '../assets/audio/guided/morning-intention.m4a';
import selfCompassionCaptions from '../assets/audio/guided/self-compassion.json';
import selfCompassionFile from '../assets/audio/guided/self-compassion.m4a';
import sleepCaptions from '../assets/audio/guided/sleep.json';
import sleepFile from '../assets/audio/guided/sleep.m4a';
import stressResetCaptions from '../assets/audio/guided/stress-reset.json';
import stressResetFile from '../assets/audio/guided/stress-reset.m4a';
import walkingCaptions from '../assets/audio/guided/walking.json';
import walkingFile from '../assets/audio/guided/walking.m4a';
import type { Caption } from '../domain/guided';
import { getGuidedMeditation, type GuidedId } from './guidedCatalog';

interface Narration {
  file: number;
  captions: Caption[];
}

const NARRATIONS: Record<GuidedId, Narration> = {
  'breath-awareness': { file: breathAwarenessFile, captions: breathAwarenessCaptions },
  'body-relaxation': { file: bodyRelaxationFile, captions: bodyRelaxationCaptions },
  sleep: { file: sleepFile, captions: sleepCaptions },
  gratitude: { file: gratitudeFile, captions: gratitudeCaptions },
  'anxiety-relief': { file: anxietyReliefFile, captions: anxietyReliefCaptions },
  'morning-intention': { file: morningIntentionFile, captions: morningIntentionCaptions },
  'self-compassion': { file: selfCompassionFile, captions: selfCompassionCaptions },
  walking: { file: walkingFile, captions: walkingCaptions },
  'body-scan': { file: bodyScanFile, captions: bodyScanCaptions },
  focus: { file: focusFile, captions: focusCaptions },
  'stress-reset': { file: stressResetFile, captions: stressResetCaptions },
};

export function getNarration(guidedId: string): Narration {
  return NARRATIONS[getGuidedMeditation(guidedId).id];
}
