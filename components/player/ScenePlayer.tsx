import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import type { GuidedPlan, TimerPlan } from '../../domain/sessionPlan';
import { usePlaybackAnchor } from '../../hooks/usePlaybackAnchor';
import { useScene } from '../../hooks/useScene';
import { Heading } from '../common/Heading';
import { SpringScene } from '../scene/SpringScene';
import { Countdown } from './Countdown';
import { PlayerControls, type PlayerActions } from './PlayerControls';
import { ProgressRing } from './ProgressRing';
import { SceneMessage } from './SceneMessage';

const MAX_RING_SIZE = 236;
const MIN_RING_SIZE = 118;
/** The height that the spring, the texts and the controls take. */
const RESERVED_HEIGHT = { timer: 372, guided: 520 };

/** The player of a timer or a guided meditation, set in the hot spring. */
export function ScenePlayer({
  plan,
  ...actions
}: PlayerActions & { plan: TimerPlan | GuidedPlan }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scene = useScene(plan.kind === 'guided' && plan.guidedId === 'sleep' ? 'night' : undefined);
  const anchor = usePlaybackAnchor(plan);
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT[plan.kind];
  const ringSize = Math.min(MAX_RING_SIZE, Math.max(MIN_RING_SIZE, availableHeight * 0.85));
  const { overlay } = scene;

  return (
    <View style={[styles.player, { backgroundColor: scene.groundColor }]}>
      <SpringScene scene={scene} style={[styles.scene, { paddingTop: insets.top }]}>
        <View style={styles.sky}>
          <View style={styles.clock}>
            {plan.kind === 'guided' && (
              <Heading isCentered maxFontSizeMultiplier={1.3} style={{ color: overlay.text }}>
                {plan.title}
              </Heading>
            )}
            <ProgressRing anchor={anchor} size={ringSize} trackColor={overlay.ringTrack}>
              <Countdown isCompact={ringSize < 190} overlay={overlay} plan={plan} />
            </ProgressRing>
          </View>
          <SceneMessage overlay={overlay} plan={plan} />
        </View>
      </SpringScene>
      <PlayerControls overlay={overlay} {...actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  scene: { flex: 1 },
  sky: { flex: 1, paddingHorizontal: SPACING.screen },
  clock: { alignItems: 'center', flex: 1, gap: 12, justifyContent: 'center', paddingTop: 8 },
});
