import { insertDeletedWatchSession } from '../../db/deletedWatchSessionRepository';
import { insertSampleDeletion } from '../../db/sampleDeletionRepository';
import { deleteSessionRow, findSession } from '../../db/sessionRepository';
import type { AppContext } from '../appContext';
import { runOrNotify } from '../noticeStore';
import { publishPracticeChange } from './syncServices';

/** Deletes the session with its journal entry and health sample, and resolves to whether it is gone. */
export function deleteSession(app: AppContext, sessionId: string): Promise<boolean> {
  return runOrNotify(app, 'The session couldn’t be deleted. Please try again.', async () => {
    await app.database.write(async (connection) => {
      const session = await findSession(connection, sessionId);
      if (session?.source === 'watch') {
        await insertDeletedWatchSession(connection, sessionId);
        await insertSampleDeletion(connection, { writer: 'watch', targetId: sessionId });
      } else if (session?.healthSampleId) {
        await insertSampleDeletion(connection, {
          writer: 'phone',
          targetId: session.healthSampleId,
        });
      }
      await deleteSessionRow(connection, sessionId);
    });
    await publishPracticeChange(app);
  });
}
