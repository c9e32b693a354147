import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cubicBezier } from 'react-native-reanimated';
import type { MascotPose } from '../../constants/artwork';
import { RADIUS } from '../../constants/layout';
import { getBreathLevel, getBreathStateAtPosition, getPhaseSpans } from '../../domain/breathing';
import { getCycleSec, type Phase } from '../../domain/breathPattern';
import type { BreathPlan } from '../../domain/sessionPlan';
import type { PlaybackAnchor } from '../../hooks/usePlaybackAnchor';
import { useSessionStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { Mascot } from '../common/Mascot';
import { KeyframedView } from './KeyframedView';

const POSE_BY_PHASE: Record<Phase, MascotPose> = {
  inhale: 'inhale',
  holdIn: 'hold',
  exhale: 'exhale',
  holdOut: 'hold',
};

/** All are drawn once and stay mounted, because mounting a drawing would delay the phase label. */
const POSES = [...new Set(Object.values(POSE_BY_PHASE))];
const MemoizedMascot = memo(Mascot);

/** Diameters as fractions of the ring. The discs gather behind the mascot on an empty breath. */
const DISCS = [
  { fullSize: 0.92, emptySize: 0.54, opacity: 0.18 },
  { fullSize: 0.78, emptySize: 0.5, opacity: 0.3 },
  { fullSize: 0.64, emptySize: 0.46, opacity: 0.55 },
];
const MASCOT = { fullSize: 0.58, emptySize: 0.43 };

/** The curve of `getBreathLevel` between two keyframes. */
const EASE_IN_OUT_SINE = cubicBezier(0.37, 0, 0.63, 1);

interface BreathingLayerProps {
  plan: BreathPlan;
  anchor: PlaybackAnchor;
  fullSize: number;
  emptySize: number;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

function BreathingLayer({
  plan: { timing },
  fullSize,
  emptySize,
  ...viewProps
}: BreathingLayerProps): ReactElement {
  return (
    <KeyframedView
      {...viewProps}
      easing={EASE_IN_OUT_SINE}
      getTransform={(elapsedSec) => [
        {
          scale:
            (emptySize + (fullSize - emptySize) * getBreathLevel(timing, elapsedSec)) / fullSize,
        },
      ]}
      keyframeTimesSec={getPhaseSpans(timing).map(({ startSec }) => startSec)}
      periodSec={getCycleSec(timing)}
    />
  );
}

function PhasePose({ plan, size }: { plan: BreathPlan; size: number }): ReactElement[] {
  const phase = useSessionStore(
    ({ positionSec }) => getBreathStateAtPosition(plan, positionSec)?.phase,
  );
  return POSES.map((pose, index) => (
    <View
      key={pose}
      style={[
        index > 0 && styles.stackedPose,
        pose !== POSE_BY_PHASE[phase ?? 'inhale'] && styles.hiddenPose,
      ]}
    >
      <MemoizedMascot pose={pose} size={size} />
    </View>
  ));
}

interface BreathCircleProps {
  plan: BreathPlan;
  anchor: PlaybackAnchor;
  ringSize: number;
}

/** Grows on the inhale, rests on a hold and shrinks on the exhale, with the mascot breathing along. */
export function BreathCircle({ plan, anchor, ringSize }: BreathCircleProps): ReactElement {
  const colors = useColors();
  return (
    <>
      {DISCS.map(({ fullSize, emptySize, opacity }) => (
        <BreathingLayer
          key={fullSize}
          anchor={anchor}
          emptySize={emptySize}
          fullSize={fullSize}
          plan={plan}
          style={[
            styles.disc,
            {
              backgroundColor: colors.breathCircle,
              opacity,
              height: ringSize * fullSize,
              width: ringSize * fullSize,
            },
          ]}
        />
      ))}
      <BreathingLayer
        {...MASCOT}
        anchor={anchor}
        plan={plan}
        style={styles.mascot}
        testID="player.mascot"
      >
        <PhasePose plan={plan} size={ringSize * MASCOT.fullSize} />
      </BreathingLayer>
    </>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, position: 'absolute' },
  mascot: { paddingBottom: 14 },
  stackedPose: { position: 'absolute' },
  hiddenPose: { opacity: 0 },
});
