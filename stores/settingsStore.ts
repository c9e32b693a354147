import { readSettings, writeSettings } from '../db/settingsRepository';
import type { Settings } from '../domain/settings';
import type { AppContext } from './appContext';
import { runOrNotify } from './noticeStore';

export async function loadSettings(app: AppContext): Promise<void> {
  app.settingsStore.setState(await app.database.read(readSettings));
}

/** Applies `changes` at once and stores them. If storing fails, they last until the app closes. */
export async function updateSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  app.settingsStore.setState(changes);
  await runOrNotify(
    app,
    'That change couldn’t be saved for next time. Your phone may be out of space.',
    () => app.database.write((connection) => writeSettings(connection, changes)),
  );
}
