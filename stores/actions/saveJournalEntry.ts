import { upsertJournalEntry } from '../../db/journalRepository';
import { journalDraftSchema, type JournalDraft } from '../../domain/journal';
import type { AppContext } from '../appContext';
import { runOrNotify } from '../noticeStore';
import { incrementRevision } from '../practiceStore';

/** Adds or replaces the session's journal entry, and resolves to whether it was stored. */
export function saveJournalEntry(
  app: AppContext,
  sessionId: string,
  draft: JournalDraft,
): Promise<boolean> {
  const nowMs = app.services.clock.getNow();
  return runOrNotify(
    app,
    'Your entry couldn’t be saved. It’s still here, so please try again.',
    async () => {
      const entry = {
        ...journalDraftSchema.parse(draft),
        id: app.services.device.createUuid(),
        sessionId,
        createdAt: nowMs,
        updatedAt: nowMs,
      };
      await app.database.write((connection) => upsertJournalEntry(connection, entry));
      incrementRevision(app);
    },
  );
}
