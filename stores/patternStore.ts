import { deleteFavorite } from '../db/favoriteRepository';
import { deletePatternRow, listCustomPatterns, upsertPattern } from '../db/patternRepository';
import type { BreathPattern } from '../domain/breathPattern';
import type { AppContext } from './appContext';
import { loadFavorites } from './favoriteStore';
import { runOrNotify } from './noticeStore';

export interface PatternState {
  customPatterns: BreathPattern[];
}

export const INITIAL_PATTERN_STATE: PatternState = { customPatterns: [] };

export async function loadPatterns(app: AppContext): Promise<void> {
  app.patternStore.setState({ customPatterns: await app.database.read(listCustomPatterns) });
}

/** Resolves to whether the pattern was stored. */
export function savePattern(app: AppContext, pattern: BreathPattern): Promise<boolean> {
  return runOrNotify(app, 'Your pattern couldn’t be saved. Please try again.', async () => {
    await app.database.write((connection) => upsertPattern(connection, pattern));
    await loadPatterns(app);
  });
}

/** Deletes the pattern with its favorite, and resolves to whether that succeeded. */
export function deletePattern(app: AppContext, patternId: string): Promise<boolean> {
  return runOrNotify(app, 'The pattern couldn’t be deleted. Please try again.', async () => {
    await app.database.write(async (connection) => {
      await deletePatternRow(connection, patternId);
      await deleteFavorite(connection, { targetType: 'pattern', targetId: patternId });
    });
    await Promise.all([loadPatterns(app), loadFavorites(app)]);
  });
}
