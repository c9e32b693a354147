import { LinearGradient } from 'expo-linear-gradient';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUIDED_COVERS } from '../../constants/artwork';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/colors';
import { getGuidedSuggestion } from '../../constants/guidedSuggestions';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { createGuidedPlan } from '../../domain/planFactories';
import { formatLength } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useCalendarStore, useIsPro } from '../../hooks/useStores';
import { startSession } from '../../stores/session/sessionActions';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** The average width of a character of the large title. */
const TITLE_CHARACTER_WIDTH = 17;

/** Suggests a meditation that suits the time of day and that the user can play. */
export function GuidedBanner(): ReactElement {
  const app = useAppContext();
  const timeOfDay = useCalendarStore((calendar) => calendar.timeOfDay);
  const { label, meditation, backgroundColor, isDark } = getGuidedSuggestion(timeOfDay, useIsPro());
  const { width, fontScale } = useWindowDimensions();
  const coverSize = Math.min(176, width * 0.44);
  const fitsLargeTitle =
    meditation.title.length * TITLE_CHARACTER_WIDTH * fontScale < width / 2 - 30;
  const Cover = GUIDED_COVERS[meditation.id];
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const length = formatLength(meditation.durationSec);

  return (
    <Touchable
      accessibilityLabel={`${label}: listen to ${meditation.title}, ${length}`}
      onPress={() => void startSession(app, createGuidedPlan(meditation))}
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.cover}>
        <Cover height={coverSize} width={coverSize} />
        <LinearGradient
          colors={[backgroundColor, `${backgroundColor}00`]}
          end={{ x: 1, y: 0 }}
          start={{ x: 0, y: 0 }}
          style={styles.coverFade}
        />
      </View>
      <View style={{ paddingRight: coverSize - 34 }}>
        <AppText
          style={{ color: colors.accentText }}
          maxFontSizeMultiplier={1.5}
          variant="captionStrong"
        >
          {label} · {length}
        </AppText>
        <AppText
          maxFontSizeMultiplier={1.2}
          style={{ color: colors.text }}
          variant={fitsLargeTitle ? 'title' : 'sectionTitle'}
        >
          {meditation.title}
        </AppText>
        <AppText maxFontSizeMultiplier={1.5} style={{ color: colors.text }} variant="small">
          {meditation.subtitle}
        </AppText>
      </View>
      <View style={styles.listenPill}>
        <PlayIcon color={LIGHT_COLORS.text} size={16} weight="fill" />
        <AppText style={{ color: LIGHT_COLORS.text }} variant="smallStrong">
          Listen
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS.card,
    gap: 14,
    justifyContent: 'space-between',
    minHeight: 172,
    overflow: 'hidden',
    padding: 18,
  },
  cover: { bottom: 0, position: 'absolute', right: 0 },
  coverFade: { bottom: 0, left: -1, position: 'absolute', top: 0, width: 26 },
  listenPill: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: LIGHT_COLORS.background,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
});
