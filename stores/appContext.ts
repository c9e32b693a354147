import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';
import type { Database } from '../db/database';
import type { Settings } from '../domain/settings';
import type { SoundSelection } from '../domain/sounds';
import type { Services } from '../services/services';
import type { CalendarState } from './calendarStore';
import type { DialogState } from './dialogStore';
import type { FavoriteState } from './favoriteStore';
import type { NoticeState } from './noticeStore';
import type { PatternState } from './patternStore';
import type { PermissionState } from './permissionStore';
import type { PracticeState } from './practiceStore';
import type { ProState } from './proStore';
import type { SessionState } from './session/sessionStore';

/** Everything that one run of the app holds. Each action takes it as its first parameter. */
export interface AppContext {
  services: Services;
  database: Database;
  calendarStore: StoreApi<CalendarState>;
  dialogStore: StoreApi<DialogState>;
  favoriteStore: StoreApi<FavoriteState>;
  noticeStore: StoreApi<NoticeState>;
  patternStore: StoreApi<PatternState>;
  permissionStore: StoreApi<PermissionState>;
  practiceStore: StoreApi<PracticeState>;
  proStore: StoreApi<ProState>;
  sessionStore: StoreApi<SessionState>;
  settingsStore: StoreApi<Settings>;
  soundStore: StoreApi<SoundSelection>;
  /** Each keeps two runs of a synchronization from interleaving. */
  mutexes: Record<'health' | 'reminders' | 'watchInbox', Mutex>;
}
