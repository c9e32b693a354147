import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { MascotPose } from '../../constants/artwork';
import { RADIUS } from '../../constants/layout';
import { getBreathLevel, getBreathStateAtPosition } from '../../domain/breathing';
import type { Phase } from '../../domain/breathPattern';
import type { BreathPlan } from '../../domain/sessionPlan';
import { useSessionStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { Mascot } from '../common/Mascot';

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

interface LayerProps {
  level: SharedValue<number>;
  ringSize: number;
  fullSize: number;
  emptySize: number;
}

function useBreathScale({
  level,
  fullSize,
  emptySize,
}: LayerProps): ReturnType<typeof useAnimatedStyle> {
  return useAnimatedStyle(() => ({
    transform: [{ scale: (emptySize + (fullSize - emptySize) * level.get()) / fullSize }],
  }));
}

function Disc({ opacity, ...layer }: LayerProps & { opacity: number }): ReactElement {
  const size = layer.ringSize * layer.fullSize;
  return (
    <Animated.View
      style={[
        styles.disc,
        { backgroundColor: useColors().breathCircle, height: size, opacity, width: size },
        useBreathScale(layer),
      ]}
    />
  );
}

function BreathingMascot({ plan, ...layer }: LayerProps & { plan: BreathPlan }): ReactElement {
  const phase = useSessionStore(
    ({ positionSec }) => getBreathStateAtPosition(plan, positionSec)?.phase,
  );
  return (
    <Animated.View style={[styles.mascot, useBreathScale(layer)]} testID="player.mascot">
      {POSES.map((pose, index) => (
        <View
          key={pose}
          style={[
            index > 0 && styles.stackedPose,
            pose !== POSE_BY_PHASE[phase ?? 'inhale'] && styles.hiddenPose,
          ]}
        >
          <MemoizedMascot pose={pose} size={layer.ringSize * layer.fullSize} />
        </View>
      ))}
    </Animated.View>
  );
}

interface BreathCircleProps {
  plan: BreathPlan;
  elapsedSec: SharedValue<number>;
  ringSize: number;
}

/** Grows on the inhale, rests on a hold and shrinks on the exhale, with the mascot breathing along. */
export function BreathCircle({ plan, elapsedSec, ringSize }: BreathCircleProps): ReactElement {
  const { timing } = plan;
  const level = useDerivedValue(() => getBreathLevel(timing, Math.max(0, elapsedSec.get())));
  return (
    <>
      {DISCS.map((disc) => (
        <Disc key={disc.fullSize} level={level} ringSize={ringSize} {...disc} />
      ))}
      <BreathingMascot level={level} plan={plan} ringSize={ringSize} {...MASCOT} />
    </>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, position: 'absolute' },
  mascot: { paddingBottom: 14 },
  stackedPose: { position: 'absolute' },
  hiddenPose: { opacity: 0 },
});
