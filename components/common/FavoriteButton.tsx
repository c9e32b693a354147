import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { isSameTarget, type FavoriteTarget } from '../../domain/favorite';
import { useAppContext } from '../../hooks/useAppContext';
import { useFavoriteStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { toggleFavorite } from '../../stores/favoriteStore';
import { IconButton } from './IconButton';
import { SelectionBounce } from './SelectionBounce';

export function FavoriteButton({
  name,
  ...target
}: FavoriteTarget & { name: string }): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const isFavorite = useFavoriteStore(({ favorites }) =>
    favorites.some((favorite) => isSameTarget(favorite, target)),
  );

  function handlePress(): void {
    app.services.device.vibrateForSelection();
    void toggleFavorite(app, target);
  }

  return (
    <SelectionBounce isSelected={isFavorite}>
      <IconButton
        color={isFavorite ? colors.favorite : colors.iconMuted}
        icon={HeartIcon}
        label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
        onPress={handlePress}
        weight={isFavorite ? 'fill' : 'bold'}
      />
    </SelectionBounce>
  );
}
