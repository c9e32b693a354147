import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import SteamWisp from '../../assets/art/steam.svg';
import { getLayerStyle, type SceneRect } from './sceneGeometry';

const RISE_DISTANCE = 26;

interface SteamProps {
  rect: SceneRect;
  scale: number;
  maxOpacity: number;
  cycle: SharedValue<number>;
  /** From 0 to 1. It is also where the wisp rests with Reduce Motion. */
  phaseOffset: number;
}

export function Steam({ rect, scale, maxOpacity, cycle, phaseOffset }: SteamProps): ReactElement {
  const driftStyle = useAnimatedStyle(() => {
    const phase = (cycle.get() + phaseOffset) % 1;
    return {
      opacity: maxOpacity * Math.sin(Math.PI * phase),
      transform: [{ translateY: (0.5 - phase) * RISE_DISTANCE * scale }],
    };
  });
  return (
    <Animated.View style={[getLayerStyle(rect, scale), driftStyle]}>
      <SteamWisp height="100%" width="100%" />
    </Animated.View>
  );
}
