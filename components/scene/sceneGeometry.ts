import { useWindowDimensions, type ViewStyle } from 'react-native';

// The coordinates of the spring-*.svg files, in which every layer of the scene is placed.
const SCENE_WIDTH = 390;
const SCENE_TOP = -226;
const SCENE_BOTTOM = 440;

/** From the mascot's leaf down to the rocks in front: the part that nothing may cover. */
const SPRING_HEIGHT = 222;

export interface SceneRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const BACKDROP_RECT: SceneRect = {
  x: 0,
  y: SCENE_TOP,
  width: SCENE_WIDTH,
  height: SCENE_BOTTOM - SCENE_TOP,
};

export const MASCOT_RECT: SceneRect = { x: 125, y: 219, width: 140, height: 164 };

export function useSceneScale(): number {
  return useWindowDimensions().width / SCENE_WIDTH;
}

export function getSpringHeight(scale: number): number {
  return SPRING_HEIGHT * scale;
}

/** Positions a layer inside a view whose bottom edge is the bottom of the scene. */
export function getLayerStyle({ x, y, width, height }: SceneRect, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    bottom: (SCENE_BOTTOM - y - height) * scale,
    width: width * scale,
    height: height * scale,
  };
}
