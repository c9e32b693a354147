import { isDeletedWatchSession } from '../../db/deletedWatchSessionRepository';
import { parseWatchPayload } from '../../domain/watchPayload';
import type { WatchMessage } from '../../services/watchLink';
import type { AppContext } from '../appContext';
import { runOrNotify, showNotice } from '../noticeStore';
import { recordSession } from './recordSession';

async function receiveMessage(app: AppContext, message: WatchMessage): Promise<void> {
  const { clock, watchLink } = app.services;
  const session = parseWatchPayload(message.payload, clock.getNow());
  if (!session) {
    showNotice(app, 'A session from your watch couldn’t be read.', 'error');
  } else if (
    !(await app.database.read((connection) => isDeletedWatchSession(connection, session.id)))
  ) {
    if (!(await recordSession(app, session)))
      throw new Error(`Recording watch session ${session.id} failed`);
  }
  // Only after the commit, so that a message which was not stored arrives again.
  await watchLink.acknowledgeMessage(message.id);
}

/** Records every session in the watch inbox. Never rejects. */
export async function receiveWatchSessions(app: AppContext): Promise<void> {
  await runOrNotify(
    app,
    'Your watch sessions couldn’t be synced yet. Stillspring will try again later.',
    () =>
      app.mutexes.watchInbox.runExclusive(async () => {
        for (const message of await app.services.watchLink.getPendingMessages())
          await receiveMessage(app, message);
      }),
  );
}
