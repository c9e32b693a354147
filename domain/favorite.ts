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
