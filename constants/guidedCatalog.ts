import type { GuidedMeditation } from '../domain/guided';

export const GUIDED_MEDITATIONS = [
  {
    id: 'breath-awareness',
    title: 'Breath awareness',
    subtitle: 'Come back to the breath',
    durationSec: 300,
    proOnly: false,
  },
  {
    id: 'body-relaxation',
    title: 'Body relaxation',
    subtitle: 'Soften from head to toe',
    durationSec: 600,
    proOnly: false,
  },
  { id: 'sleep', title: 'Sleep', subtitle: 'Let the day go', durationSec: 900, proOnly: false },
  {
    id: 'gratitude',
    title: 'Gratitude',
    subtitle: 'Notice what is good',
    durationSec: 420,
    proOnly: true,
  },
  {
    id: 'anxiety-relief',
    title: 'Anxiety relief',
    subtitle: 'Find steady ground',
    durationSec: 480,
    proOnly: true,
  },
  {
    id: 'morning-intention',
    title: 'Morning intention',
    subtitle: 'Choose how to meet the day',
    durationSec: 300,
    proOnly: true,
  },
  {
    id: 'self-compassion',
    title: 'Self-compassion',
    subtitle: 'Be on your own side',
    durationSec: 600,
    proOnly: true,
  },
  {
    id: 'walking',
    title: 'Walking meditation',
    subtitle: 'Arrive with every step',
    durationSec: 600,
    proOnly: true,
  },
  {
    id: 'body-scan',
    title: 'Body scan for pain',
    subtitle: 'Make room around what hurts',
    durationSec: 720,
    proOnly: true,
  },
  {
    id: 'focus',
    title: 'Focus and concentration',
    subtitle: 'Gather a scattered mind',
    durationSec: 600,
    proOnly: true,
  },
  {
    id: 'stress-reset',
    title: 'Stress reset',
    subtitle: 'A short pause that helps',
    durationSec: 180,
    proOnly: true,
  },
] as const satisfies readonly GuidedMeditation[];

export type CatalogMeditation = (typeof GUIDED_MEDITATIONS)[number];
export type GuidedId = CatalogMeditation['id'];

export const FIRST_FREE_MEDITATION = GUIDED_MEDITATIONS[0];

export function findGuidedMeditation(guidedId: string | null): CatalogMeditation | undefined {
  return GUIDED_MEDITATIONS.find((meditation) => meditation.id === guidedId);
}

export function getGuidedMeditation(guidedId: string): CatalogMeditation {
  const meditation = findGuidedMeditation(guidedId);
  if (!meditation) throw new Error(`guidedId must name a meditation, received "${guidedId}"`);
  return meditation;
}
