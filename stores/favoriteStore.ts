import { deleteFavorite, insertFavorite, listFavorites } from '../db/favoriteRepository';
import type { Favorite, FavoriteTarget } from '../domain/favorite';
import type { AppContext } from './appContext';
import { runOrNotify } from './noticeStore';

export interface FavoriteState {
  favorites: Favorite[];
}

export const INITIAL_FAVORITE_STATE: FavoriteState = { favorites: [] };

export async function loadFavorites(app: AppContext): Promise<void> {
  app.favoriteStore.setState({ favorites: await app.database.read(listFavorites) });
}

export async function toggleFavorite(app: AppContext, target: FavoriteTarget): Promise<void> {
  const { clock, device } = app.services;
  await runOrNotify(app, 'Your favorites couldn’t be updated. Please try again.', async () => {
    await app.database.write(async (connection) => {
      if (await deleteFavorite(connection, target)) return;
      await insertFavorite(connection, {
        ...target,
        id: device.createUuid(),
        createdAt: clock.getNow(),
      });
    });
    await loadFavorites(app);
  });
}
