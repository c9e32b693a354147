import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import { openDatabase } from '../db/database';
import { NewerDatabaseError } from '../db/migrations';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { Services } from '../services/services';
import { reloadStoredData } from './actions/reloadStoredData';
import type { AppContext } from './appContext';
import { readCalendarState } from './calendarStore';
import { INITIAL_DIALOG_STATE } from './dialogStore';
import { INITIAL_FAVORITE_STATE } from './favoriteStore';
import { INITIAL_NOTICE_STATE } from './noticeStore';
import { INITIAL_PATTERN_STATE } from './patternStore';
import { INITIAL_PERMISSION_STATE } from './permissionStore';
import { INITIAL_PRACTICE_STATE } from './practiceStore';
import { INITIAL_PRO_STATE } from './proStore';
import { INITIAL_SESSION_STATE } from './session/sessionStore';
import { readSoundSelection } from './soundStore';

export type LaunchFailure = 'newerVersion' | 'unreadable';

export function classifyLaunchError(error: unknown): LaunchFailure {
  return error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
}

/** Loads what the first screen needs from the device. It waits for no other service. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const [database, soundSelection] = await Promise.all([
    openDatabase(services.openSqlConnection),
    readSoundSelection(services.keyValueStorage),
  ]);
  const app: AppContext = {
    services,
    database,
    calendarStore: createStore(() => readCalendarState(services.clock)),
    dialogStore: createStore(() => INITIAL_DIALOG_STATE),
    favoriteStore: createStore(() => INITIAL_FAVORITE_STATE),
    noticeStore: createStore(() => INITIAL_NOTICE_STATE),
    patternStore: createStore(() => INITIAL_PATTERN_STATE),
    permissionStore: createStore(() => INITIAL_PERMISSION_STATE),
    practiceStore: createStore(() => INITIAL_PRACTICE_STATE),
    proStore: createStore(() => INITIAL_PRO_STATE),
    sessionStore: createStore(() => INITIAL_SESSION_STATE),
    settingsStore: createStore(() => DEFAULT_SETTINGS),
    soundStore: createStore(() => soundSelection),
    mutexes: { health: new Mutex(), reminders: new Mutex(), watchInbox: new Mutex() },
  };
  await reloadStoredData(app);
  return app;
}
