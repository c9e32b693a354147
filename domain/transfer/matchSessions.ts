import { getWholeMinutes, type Session } from '../session';
import type { ImportFormat, SessionRecord } from './importSource';

type SessionIdentity = Pick<Session, 'id' | 'localDate' | 'localTime' | 'actualSec'>;

export interface StoredSession extends SessionIdentity {
  hasJournalEntry: boolean;
}

export interface SessionMatches {
  newRecords: SessionRecord[];
  /** Records that bring a journal entry for a stored session without one, with that session's id. */
  completingRecords: SessionRecord[];
}

/** Uses the wall clock in whole minutes, which survives a change of time zone and dropped seconds. */
function getPracticeKey({ localDate, localTime, actualSec }: SessionIdentity): string {
  return `${localDate} ${localTime} ${getWholeMinutes(actualSec)}`;
}

/** Keeps the first of the records that a file repeats. An Insight Timer log has no ids of its own. */
export function removeRepeatedRecords(
  records: SessionRecord[],
  format: ImportFormat,
): SessionRecord[] {
  const seenKeys = new Set<string>();
  return records.filter(({ session }) => {
    const key = format === 'insightTimer' ? getPracticeKey(session) : session.id;
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

/**
 * Pairs records with stored sessions, by id or else by practice key. A stored session pairs with
 * one record at most, so a phone and a watch session that ran side by side both survive a restore.
 */
export function matchSessions(
  records: SessionRecord[],
  storedById: Map<string, StoredSession>,
): SessionMatches {
  const recordIds = new Set(records.map(({ session }) => session.id));
  const unpairedByKey = new Map<string, StoredSession[]>();
  for (const stored of storedById.values()) {
    if (recordIds.has(stored.id)) continue;
    const key = getPracticeKey(stored);
    unpairedByKey.set(key, [...(unpairedByKey.get(key) ?? []), stored]);
  }

  const matches: SessionMatches = { newRecords: [], completingRecords: [] };
  for (const record of records) {
    const { session, journalEntry } = record;
    const stored = storedById.get(session.id) ?? unpairedByKey.get(getPracticeKey(session))?.pop();
    if (!stored) matches.newRecords.push(record);
    else if (journalEntry && !stored.hasJournalEntry)
      matches.completingRecords.push({ session: { ...session, id: stored.id }, journalEntry });
  }
  return matches;
}
