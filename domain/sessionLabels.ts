import { getWholeMinutes, type Session, type SessionSource } from './session';
import { formatNumber } from './text';

export const SOURCE_NAMES: Record<SessionSource, string> = {
  phone: 'Phone',
  watch: 'Watch',
  import: 'Imported',
};

/** Formats a session's length as `10 min` or `1 min 16 sec`. */
export function formatMinutesAndSeconds(durationSec: number): string {
  const minutesText = `${formatNumber(getWholeMinutes(durationSec))} min`;
  const remainderSec = durationSec % 60;
  return remainderSec === 0 ? minutesText : `${minutesText} ${remainderSec} sec`;
}

export function describeHealthState({ source, healthSynced }: Session, healthOn: boolean): string {
  if (source === 'watch') return healthSynced ? 'Synced by watch' : 'Handled by watch';
  if (healthSynced) return 'Synced';
  if (source === 'import') return 'Imports aren’t synced';
  return healthOn ? 'Waiting to sync' : 'Sync is off';
}

/** Returns the confirmation text that names everything a deletion removes. */
export function describeDeletion(
  { source, healthSampleId }: Session,
  hasJournalEntry: boolean,
  healthStoreName: string,
): string {
  const sentences = [
    hasJournalEntry
      ? 'It will be removed from your history, along with its journal entry.'
      : 'It will be removed from your history.',
    source === 'watch' &&
      `Any mindful minutes your watch saved to ${healthStoreName} for it will be deleted too.`,
    source !== 'watch' &&
      healthSampleId !== null &&
      `Its mindful minutes in ${healthStoreName} will be deleted too.`,
    'This can’t be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
