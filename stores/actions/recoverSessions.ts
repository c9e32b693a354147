import { listCheckpoints } from '../../db/checkpointRepository';
import { getWholeMinutes } from '../../domain/session';
import { formatCount } from '../../domain/text';
import type { AppContext } from '../appContext';
import { showDialog } from '../dialogStore';
import { runOrNotify } from '../noticeStore';
import { recordSession } from './recordSession';

/** Records the sessions that were running when the app was last killed, and tells the user. */
export async function recoverSessions(app: AppContext): Promise<void> {
  await runOrNotify(
    app,
    'Your last session couldn’t be saved yet. Stillspring will try again next time it opens.',
    async () => {
      let recoveredMinutes = 0;
      for (const session of await app.database.read(listCheckpoints)) {
        if (!(await recordSession(app, session)))
          throw new Error(`Recording the checkpoint of session ${session.id} failed`);
        recoveredMinutes += getWholeMinutes(session.actualSec);
      }
      if (recoveredMinutes === 0) return;
      void showDialog(app, {
        title: 'Your practice is safe',
        message: `Stillspring closed during your last session. We saved ${formatCount(recoveredMinutes, 'minute')} to your History.`,
        confirmLabel: 'OK',
        mascotPose: 'journal',
      });
    },
  );
}
