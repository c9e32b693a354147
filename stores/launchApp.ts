import type { Services } from '../services/services';
import { recoverSessions } from './actions/recoverSessions';
import type { AppContext } from './appContext';
import { createAppContext } from './createAppContext';

const launchByServices = new WeakMap<Services, Promise<AppContext>>();

async function runLaunch(services: Services): Promise<AppContext> {
  const app = await createAppContext(services);
  // Files from an earlier run are only cache, so failing to delete them affects nothing.
  void Promise.allSettled([
    services.trackStorage.deleteAllTracks(),
    services.documents.deleteCachedDocuments(),
  ]);
  void recoverSessions(app);
  return app;
}

/**
 * Launches once per process. Android can destroy the activity and mount the app again while a session
 * plays on, and a second launch would take that session for one that was killed.
 */
export function launchApp(services: Services): Promise<AppContext> {
  const launch =
    launchByServices.get(services) ??
    runLaunch(services).catch((error: unknown) => {
      launchByServices.delete(services);
      throw error;
    });
  launchByServices.set(services, launch);
  return launch;
}
