import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUIDED_COVERS, type Artwork } from '../../constants/artwork';
import { RADIUS, SPACING } from '../../constants/layout';
import { PRESETS, type PresetId } from '../../constants/presetCatalog';
import { createPresetPlan } from '../../domain/planFactories';
import { formatCount } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useColors } from '../../hooks/useTheme';
import { startSession } from '../../stores/session/sessionActions';
import { AppText } from '../common/AppText';
import { Cover } from '../common/Cover';
import { Touchable } from '../common/Touchable';

const CARD_WIDTH = 128;
const CARD_GAP = 10;

const PRESET_COVERS: Record<PresetId, Artwork> = {
  'morning-energy': GUIDED_COVERS['morning-intention'],
  'stress-relief': GUIDED_COVERS['stress-reset'],
  'deep-focus': GUIDED_COVERS.focus,
  'wind-down': GUIDED_COVERS.sleep,
};

export function QuickStartRow(): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const cardWidth = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale * 0.8);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      decelerationRate="fast"
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      style={styles.row}
    >
      {PRESETS.map((preset) => (
        <Touchable
          key={preset.id}
          accessibilityLabel={`${preset.name}, ${formatCount(preset.durationMin, 'minute')}`}
          onPress={() =>
            void startSession(app, createPresetPlan(preset, app.settingsStore.getState()))
          }
          style={[styles.card, { backgroundColor: colors.surface, width: cardWidth }]}
        >
          <AppText variant="bodyStrong">{preset.name.replace(' ', '\n')}</AppText>
          <View style={styles.footer}>
            <AppText color="textSecondary" style={styles.length} variant="caption">
              {preset.durationMin} min
            </AppText>
            <Cover artwork={PRESET_COVERS[preset.id]} isRound size={54} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  content: { gap: CARD_GAP, paddingHorizontal: SPACING.screen },
  card: {
    borderRadius: RADIUS.card,
    justifyContent: 'space-between',
    padding: 10,
    paddingLeft: 14,
    paddingTop: 12,
  },
  footer: { alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'space-between' },
  length: { paddingBottom: 4 },
});
