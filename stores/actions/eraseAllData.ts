import { eraseTables } from '../../db/eraseTables';
import type { AppContext } from '../appContext';
import { runOrNotify, showNotice } from '../noticeStore';
import { clearSoundSelection } from '../soundStore';
import { reloadStoredData } from './reloadStoredData';
import { syncServices } from './syncServices';

/** Erases everything but the Pro status. Health samples stay where they are. */
export async function eraseAllData(app: AppContext): Promise<void> {
  // A health sync in progress would delete the sample of a session that vanished under it.
  const isErased = await runOrNotify(
    app,
    'Nothing was erased because something went wrong. Please try again.',
    () => app.mutexes.health.runExclusive(() => app.database.write(eraseTables)),
  );
  if (!isErased) return;

  app.practiceStore.setState({ milestone: null });
  const { documents, trackStorage } = app.services;
  const results = await Promise.allSettled([
    reloadStoredData(app),
    clearSoundSelection(app),
    documents.deleteCachedDocuments(),
    trackStorage.deleteAllTracks(),
  ]);
  if (results.every((result) => result.status === 'fulfilled'))
    showNotice(app, 'All data erased.', 'success');
  else
    showNotice(
      app,
      'Your history is erased, but some files remain. Please erase once more.',
      'error',
    );
  await syncServices(app);
}
