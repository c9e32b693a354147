import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import HappyMascot from '../../assets/art/mascot-bathing-happy.svg';
import CalmMascot from '../../assets/art/mascot-bathing.svg';
import type { Scene } from '../../constants/scenes';
import { useIdleCycle } from '../../hooks/useIdleCycle';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import {
  BACKDROP_RECT,
  getLayerStyle,
  getSpringHeight,
  MASCOT_RECT,
  useSceneScale,
} from './sceneGeometry';
import { Steam } from './Steam';

const IDLE_BREATH_MS = 7000;

const STEAM_WISPS = [
  { rect: { x: 93, y: 294, width: 22, height: 61 }, phaseOffset: 0.35 },
  { rect: { x: 278, y: 289, width: 19, height: 54 }, phaseOffset: 0.7 },
  { rect: { x: 60, y: 326, width: 15, height: 42 }, phaseOffset: 0 },
];

interface SpringSceneProps {
  scene: Scene;
  isMascotHappy?: boolean;
  /** Laid out in the sky, above the mascot. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The hot spring with its breathing mascot and drifting steam. The sky grows to fit `children`. */
export function SpringScene({
  scene,
  isMascotHappy,
  children,
  style,
}: SpringSceneProps): ReactElement {
  const scale = useSceneScale();
  const cycle = useIdleCycle(IDLE_BREATH_MS);
  const Mascot = isMascotHappy ? HappyMascot : CalmMascot;
  const breathStyle = useAnimatedStyle(() => {
    const breathLevel = (1 - Math.cos(2 * Math.PI * cycle.get())) / 2;
    return { transform: [{ scaleX: 1 + 0.015 * breathLevel }, { scaleY: 1 + 0.03 * breathLevel }] };
  });

  return (
    <View style={[styles.scene, { paddingBottom: getSpringHeight(scale) }, style]}>
      <FocusedStatusBar style={scene.overlay.statusBar} />
      <View aria-hidden style={styles.layers}>
        <LinearGradient
          colors={scene.skyColors}
          locations={[0.15, 0.8]}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.ground, { backgroundColor: scene.groundColor }]} />
        <View style={getLayerStyle(BACKDROP_RECT, scale)}>
          <scene.Backdrop height="100%" width="100%" />
        </View>
        <Animated.View style={[getLayerStyle(MASCOT_RECT, scale), styles.mascot, breathStyle]}>
          <Mascot height="100%" width="100%" />
        </Animated.View>
        {STEAM_WISPS.map((wisp) => (
          <Steam
            key={wisp.phaseOffset}
            cycle={cycle}
            maxOpacity={scene.steamOpacity}
            scale={scale}
            {...wisp}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  layers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // Closes the hairline that rounding can leave under the backdrop.
  ground: { bottom: 0, height: 4, left: 0, position: 'absolute', right: 0 },
  mascot: { transformOrigin: 'bottom' },
});
