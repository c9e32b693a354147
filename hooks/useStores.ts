import { useStore, type StoreApi } from 'zustand';
import type { AppContext } from '../stores/appContext';
import { useAppContext } from './useAppContext';

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<State>(getStore: (app: AppContext) => StoreApi<State>): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(getStore(useAppContext()), selector);
  };
}

export const useCalendarStore = createStoreHook((app) => app.calendarStore);
export const useDialogStore = createStoreHook((app) => app.dialogStore);
export const useFavoriteStore = createStoreHook((app) => app.favoriteStore);
export const useNoticeStore = createStoreHook((app) => app.noticeStore);
export const usePatternStore = createStoreHook((app) => app.patternStore);
export const usePermissionStore = createStoreHook((app) => app.permissionStore);
export const usePracticeStore = createStoreHook((app) => app.practiceStore);
export const useSessionStore = createStoreHook((app) => app.sessionStore);
export const useSettingsStore = createStoreHook((app) => app.settingsStore);
export const useSoundStore = createStoreHook((app) => app.soundStore);

export function useIsPro(): boolean {
  return useSettingsStore((settings) => settings.isPro);
}
