import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Artwork } from '../../constants/artwork';

interface CoverProps {
  artwork: Artwork;
  size: number;
  isRound?: boolean;
}

export function getCoverRadius(size: number): number {
  return Math.min(14, size / 5);
}

/** A square illustration with rounded corners. It is decoration, so screen readers skip it. */
export function Cover({ artwork: Drawing, size, isRound }: CoverProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { borderRadius: isRound ? size / 2 : getCoverRadius(size), height: size, width: size },
      ]}
    >
      <Drawing height={size} width={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
