import { SCENES, type Scene } from '../constants/scenes';
import type { TimeOfDay } from '../domain/timeOfDay';
import { useCalendarStore } from './useStores';
import { useIsDarkTheme } from './useTheme';

/** Returns the scene for `timeOfDay`, by default the current one. The dark theme is always night. */
export function useScene(timeOfDay?: TimeOfDay): Scene {
  const currentTimeOfDay = useCalendarStore((calendar) => calendar.timeOfDay);
  return SCENES[useIsDarkTheme() ? 'night' : (timeOfDay ?? currentTimeOfDay)];
}
