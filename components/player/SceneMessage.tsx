import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { getNarration } from '../../constants/narrations';
import type { OverlayColors } from '../../constants/scenes';
import { findCaption } from '../../domain/guided';
import type { GuidedPlan, TimerPlan } from '../../domain/sessionPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { useSessionStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { getPauseMessage } from './pauseMessages';

/** The bubble above the mascot: the spoken line of a meditation, or the reason for a pause. */
export function SceneMessage({
  plan,
  overlay,
}: {
  plan: TimerPlan | GuidedPlan;
  overlay: OverlayColors;
}): ReactElement {
  const pauseMessage = useSessionStore(getPauseMessage);
  const caption = useSessionStore(({ positionSec }) =>
    plan.kind === 'guided' ? findCaption(getNarration(plan.guidedId).captions, positionSec) : null,
  );
  const isShortScreen = useIsShortScreen();
  const message = pauseMessage ?? caption;
  useAnnouncement(pauseMessage);

  return (
    <View style={[styles.slot, isShortScreen && styles.shortSlot]}>
      {message !== null && (
        <Animated.View
          key={message}
          entering={FadeIn.duration(400)}
          style={[styles.bubble, { backgroundColor: overlay.control }]}
        >
          <AppText
            isCentered
            maxFontSizeMultiplier={1.5}
            style={{ color: overlay.text }}
            testID="player.message"
            variant={isShortScreen ? 'small' : 'body'}
          >
            {message}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the ring does not move as lines come and go; a long line grows upward.
  slot: { alignSelf: 'stretch', height: 76, marginBottom: 20 },
  shortSlot: { marginBottom: 0 },
  bubble: {
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    bottom: 6,
    boxShadow: '0 2px 10px rgba(42, 37, 34, 0.14)',
    paddingHorizontal: 16,
    paddingVertical: 8,
    position: 'absolute',
  },
});
