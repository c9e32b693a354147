import type { AppContext } from '../appContext';
import { loadFavorites } from '../favoriteStore';
import { loadPatterns } from '../patternStore';
import { loadPractice } from '../practiceStore';
import { loadSettings } from '../settingsStore';

/** Fills every store that mirrors the database: at launch, and after an import or an erase. */
export async function reloadStoredData(app: AppContext): Promise<void> {
  await Promise.all([loadSettings(app), loadPatterns(app), loadFavorites(app), loadPractice(app)]);
}
