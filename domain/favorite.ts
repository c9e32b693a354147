export const FAVORITE_TARGET_TYPES = ['guided', 'pattern'] as const;

export interface FavoriteTarget {
  targetType: (typeof FAVORITE_TARGET_TYPES)[number];
  targetId: string;
}

export interface Favorite extends FavoriteTarget {
  id: string;
  createdAt: number;
}

export function isSameTarget(first: FavoriteTarget, second: FavoriteTarget): boolean {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}

/** Returns the `items` that are favorites of `targetType`, in the order of `favorites`. */
export function pickFavorites<Item extends { id: string }>(
  favorites: FavoriteTarget[],
  targetType: FavoriteTarget['targetType'],
  items: readonly Item[],
): Item[] {
  return favorites
    .filter((favorite) => favorite.targetType === targetType)
    .flatMap((favorite) => items.filter((item) => item.id === favorite.targetId));
}
