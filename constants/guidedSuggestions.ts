import { isMeditationLocked } from '../domain/entitlements';
import type { TimeOfDay } from '../domain/timeOfDay';
import { getGuidedMeditation, type CatalogMeditation, type GuidedId } from './guidedCatalog';

interface Candidate {
  guidedId: GuidedId;
  /** The background of the meditation's cover, which the banner continues. */
  backgroundColor: string;
  isDark?: boolean;
}

const BREATH_AWARENESS: Candidate = { guidedId: 'breath-awareness', backgroundColor: '#FFE9C9' };
const SLEEP: Candidate = { guidedId: 'sleep', backgroundColor: '#1B2F52', isDark: true };

const SUGGESTIONS: Record<TimeOfDay, { label: string; preferred: Candidate; free: Candidate }> = {
  morning: {
    label: 'For this morning',
    preferred: { guidedId: 'morning-intention', backgroundColor: '#FFEFC7' },
    free: BREATH_AWARENESS,
  },
  day: {
    label: 'For this afternoon',
    preferred: { guidedId: 'stress-reset', backgroundColor: '#FFE4C2' },
    free: BREATH_AWARENESS,
  },
  evening: {
    label: 'For this evening',
    preferred: { guidedId: 'gratitude', backgroundColor: '#FFE1D6' },
    free: { guidedId: 'body-relaxation', backgroundColor: '#D7F0EA' },
  },
  night: { label: 'For tonight', preferred: SLEEP, free: SLEEP },
};

/** Returns a meditation that suits `timeOfDay` and is never locked. */
export function getGuidedSuggestion(
  timeOfDay: TimeOfDay,
  isPro: boolean,
): Candidate & { label: string; meditation: CatalogMeditation } {
  const { label, preferred, free } = SUGGESTIONS[timeOfDay];
  const candidate = isMeditationLocked(getGuidedMeditation(preferred.guidedId), isPro)
    ? free
    : preferred;
  return { ...candidate, label, meditation: getGuidedMeditation(candidate.guidedId) };
}
