import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PatternRow } from '../../components/breath/PatternRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Heading } from '../../components/common/Heading';
import { TabScreen } from '../../components/common/TabScreen';
import { MeditationRow } from '../../components/guided/MeditationRow';
import { GUIDED_MEDITATIONS } from '../../constants/guidedCatalog';
import { BUILT_IN_PATTERNS } from '../../constants/patternCatalog';
import { pickFavorites } from '../../domain/favorite';
import { useFavoriteStore, usePatternStore } from '../../hooks/useStores';

export function FavoritesTab(): ReactElement {
  const navigation = useNavigation();
  const favorites = useFavoriteStore((state) => state.favorites);
  const customPatterns = usePatternStore((state) => state.customPatterns);
  const meditations = pickFavorites(favorites, 'guided', GUIDED_MEDITATIONS);
  const patterns = pickFavorites(favorites, 'pattern', [...BUILT_IN_PATTERNS, ...customPatterns]);

  return (
    <TabScreen title="Favorites">
      {meditations.length === 0 && patterns.length === 0 && (
        <EmptyState
          mascotPose="favorites"
          title="Tap the heart on a meditation or pattern to keep it here."
        >
          <Button
            label="Browse meditations"
            onPress={() => navigation.navigate('Tabs', { screen: 'Guided' })}
            variant="secondary"
          />
        </EmptyState>
      )}
      {meditations.length > 0 && <Heading>Meditations</Heading>}
      {meditations.map((meditation) => (
        <MeditationRow key={meditation.id} meditation={meditation} />
      ))}
      {patterns.length > 0 && <Heading>Breathing</Heading>}
      {patterns.map((pattern) => (
        <PatternRow key={pattern.id} pattern={pattern} />
      ))}
    </TabScreen>
  );
}
