import { isSameTarget } from '../favorite';
import type { LocalDate } from '../localDate';
import { getWholeMinutes } from '../session';
import { DEFAULT_SETTINGS, preferencesSchema, type Preferences } from '../settings';
import type { SoundSelection } from '../sounds';
import type { BackupExtras } from './backupFormat';
import type { ImportFormat, SessionRecord } from './importSource';
import type { SessionMatches } from './matchSessions';

/** A file whose records are all valid. */
export interface ImportFile {
  name: string;
  format: ImportFormat;
  /** Without repeats, and without the sessions that are too short to record. */
  records: SessionRecord[];
  repeatedCount: number;
  tooShortCount: number;
  extras: BackupExtras | null;
}

export interface ExtrasChanges extends Omit<BackupExtras, 'preferences' | 'soundSelection'> {
  preferences: Partial<Preferences>;
  soundSelection: SoundSelection | null;
}

/** What importing a file adds to the stored data. */
export interface ImportChanges extends SessionMatches {
  extras: ExtrasChanges | null;
}

export interface ImportSummary {
  sessionCount: number;
  minutes: number;
  dateRange: { firstDate: LocalDate; lastDate: LocalDate } | null;
  journalEntryCount: number;
  patternCount: number;
  favoriteCount: number;
  restoresSettings: boolean;
  duplicateCount: number;
  tooShortCount: number;
}

function isEmptySelection({ soundIds, volumes }: SoundSelection): boolean {
  return soundIds.length === 0 && Object.values(volumes).every((volume) => volume === undefined);
}

/** A backup overwrites nothing: it sets a preference or the sounds only where the default applies. */
export function getExtrasChanges(backup: BackupExtras, stored: BackupExtras): ExtrasChanges {
  const restoredNames = preferencesSchema
    .keyof()
    .options.filter((name) => stored.preferences[name] === DEFAULT_SETTINGS[name])
    .filter((name) => backup.preferences[name] !== DEFAULT_SETTINGS[name]);
  const restoresSounds =
    isEmptySelection(stored.soundSelection) && !isEmptySelection(backup.soundSelection);
  return {
    ...backup,
    patterns: backup.patterns.filter(({ id }) => stored.patterns.every((other) => other.id !== id)),
    favorites: backup.favorites.filter(
      (favorite) => !stored.favorites.some((other) => isSameTarget(favorite, other)),
    ),
    preferences: Object.fromEntries(restoredNames.map((name) => [name, backup.preferences[name]])),
    soundSelection: restoresSounds ? backup.soundSelection : null,
  };
}

function getDateRange(records: SessionRecord[]): ImportSummary['dateRange'] {
  const dates = [...new Set(records.map(({ session }) => session.localDate))].sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}

export function summarizeImport(file: ImportFile, changes: ImportChanges): ImportSummary {
  const { newRecords, completingRecords, extras } = changes;
  return {
    sessionCount: newRecords.length,
    minutes: newRecords.reduce((sum, { session }) => sum + getWholeMinutes(session.actualSec), 0),
    dateRange: getDateRange(newRecords),
    journalEntryCount:
      newRecords.filter(({ journalEntry }) => journalEntry).length + completingRecords.length,
    patternCount: extras?.patterns.length ?? 0,
    favoriteCount: extras?.favorites.length ?? 0,
    restoresSettings:
      extras !== null &&
      (Object.keys(extras.preferences).length > 0 || extras.soundSelection !== null),
    duplicateCount: file.repeatedCount + file.records.length - newRecords.length,
    tooShortCount: file.tooShortCount,
  };
}

export function hasAdditions(summary: ImportSummary): boolean {
  const { sessionCount, journalEntryCount, patternCount, favoriteCount } = summary;
  return (
    sessionCount + journalEntryCount + patternCount + favoriteCount > 0 || summary.restoresSettings
  );
}
