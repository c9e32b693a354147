import type { Favorite, FavoriteTarget } from '../domain/favorite';
import type { SqlConnection } from '../services/sqlConnection';

/** Returns the favorites, newest first. */
export function listFavorites(connection: SqlConnection): Promise<Favorite[]> {
  return connection.getAllAsync<Favorite>(
    `SELECT id, target_type AS targetType, target_id AS targetId, created_at AS createdAt
     FROM favorites ORDER BY created_at DESC, rowid DESC`,
    [],
  );
}

/** Does nothing when the target is a favorite already. */
export async function insertFavorite(connection: SqlConnection, favorite: Favorite): Promise<void> {
  await connection.runAsync(
    `INSERT INTO favorites (id, target_type, target_id, created_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [favorite.id, favorite.targetType, favorite.targetId, favorite.createdAt],
  );
}

/** Resolves to `false` when the target was not a favorite. */
export async function deleteFavorite(
  connection: SqlConnection,
  target: FavoriteTarget,
): Promise<boolean> {
  const { changes } = await connection.runAsync(
    'DELETE FROM favorites WHERE target_type = ? AND target_id = ?',
    [target.targetType, target.targetId],
  );
  return changes > 0;
}
