import { FlameIcon } from 'phosphor-react-native/src/icons/Flame';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/text';
import { usePracticeStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const ICON_SIZE = 26;
/** At the default text size. With larger text the tiles no longer fit in one row, and stack. */
const MIN_TILE_WIDTH = 130;

interface StreakTileProps {
  icon: ReactNode;
  label: string;
  dayCount: number;
  testID: string;
}

function StreakTile({ icon, label, dayCount, testID }: StreakTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      {icon}
      <View style={styles.texts}>
        <AppText testID={testID} variant="heading">
          {formatCount(dayCount, 'day')}
        </AppText>
        <AppText color="textSecondary" variant="caption">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function StreakTiles(): ReactElement {
  const colors = useColors();
  const { current, best } = usePracticeStore((practice) => practice.streak);
  return (
    <View style={styles.tiles}>
      <StreakTile
        dayCount={current}
        icon={<FlameIcon color={colors.favorite} size={ICON_SIZE} weight="fill" />}
        label="Current streak"
        testID="history.currentStreak"
      />
      <StreakTile
        dayCount={best}
        icon={<TrophyIcon color={colors.accentIcon} size={ICON_SIZE} weight="fill" />}
        label="Best streak"
        testID="history.bestStreak"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.betweenCards },
  tile: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 8,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
