import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { DAYLIGHT_OVERLAY, NIGHT_OVERLAY } from '../../constants/scenes';
import type { BreathPlan } from '../../domain/sessionPlan';
import { usePhaseFeedback } from '../../hooks/usePhaseFeedback';
import { usePlaybackAnchor } from '../../hooks/usePlaybackAnchor';
import { useIsDarkTheme } from '../../hooks/useTheme';
import { Heading } from '../common/Heading';
import { BreathCircle } from './BreathCircle';
import { BreathInstruction, BreathProgressText } from './BreathTexts';
import { PlayerControls, type PlayerActions } from './PlayerControls';
import { ProgressRing } from './ProgressRing';

const LIGHT_LOOK = {
  gradient: ['#FFF9EF', '#FFEFD6'],
  ringTrack: '#FBE3BD',
  overlay: DAYLIGHT_OVERLAY,
} as const;
const DARK_LOOK = {
  gradient: ['#101F38', '#1C2A42'],
  ringTrack: NIGHT_OVERLAY.ringTrack,
  overlay: NIGHT_OVERLAY,
} as const;

/** The height that the texts and the controls take. */
const RESERVED_HEIGHT = 330;

export function BreathPlayer({
  plan,
  ...actions
}: PlayerActions & { plan: BreathPlan }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const look = useIsDarkTheme() ? DARK_LOOK : LIGHT_LOOK;
  const anchor = usePlaybackAnchor(plan);
  const ringSize = Math.min(width - 56, height - insets.top - insets.bottom - RESERVED_HEIGHT);
  usePhaseFeedback(plan);

  return (
    <LinearGradient colors={look.gradient} style={[styles.player, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Heading isCentered maxFontSizeMultiplier={1.4} numberOfLines={1} variant="heading">
          {plan.title}
        </Heading>
        <BreathProgressText plan={plan} />
      </View>
      <View style={styles.guide}>
        <ProgressRing anchor={anchor} size={ringSize} trackColor={look.ringTrack}>
          <BreathCircle anchor={anchor} plan={plan} ringSize={ringSize} />
        </ProgressRing>
        <BreathInstruction plan={plan} />
      </View>
      <PlayerControls overlay={look.overlay} {...actions} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  header: { paddingHorizontal: SPACING.screen, paddingTop: 14 },
  guide: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.screen,
  },
});
