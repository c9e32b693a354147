import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import type { PlaybackAnchor } from '../../hooks/usePlaybackAnchor';
import { useColors } from '../../hooks/useTheme';
import { KeyframedView } from './KeyframedView';

const STROKE_WIDTH = 7;
/** Keeps a clip off the center line, where pixel rounding would expose a hidden semicircle. */
const CLIP_INSET = 1;

interface RotatingLayerProps {
  anchor: PlaybackAnchor;
  size: number;
  minDeg: 0 | 180;
  maxDeg: 180 | 360;
  testID?: string;
  children: ReactNode;
}

/** Rotates by the session's progress, limited to the range from `minDeg` to `maxDeg`. */
function RotatingLayer({ size, minDeg, maxDeg, ...viewProps }: RotatingLayerProps): ReactElement {
  const { durationSec } = viewProps.anchor;
  return (
    <KeyframedView
      {...viewProps}
      easing="linear"
      getTransform={(elapsedSec) => [
        { rotate: `${clamp((360 * elapsedSec) / durationSec, minDeg, maxDeg)}deg` },
      ]}
      keyframeTimesSec={[0, durationSec / 2]}
      periodSec={durationSec}
      style={[styles.layer, { height: size, width: size }]}
    />
  );
}

interface HalfClipProps {
  side: 'left' | 'right';
  size: number;
  children: ReactNode;
}

/** Shows one half of `children`, which are laid out over the whole ring. */
function HalfClip({ side, size, children }: HalfClipProps): ReactElement {
  const left = side === 'left' ? 0 : size / 2 + CLIP_INSET;
  return (
    <View style={[styles.clip, { height: size, left, width: size / 2 - CLIP_INSET }]}>
      <View style={{ height: size, left: -left, width: size }}>{children}</View>
    </View>
  );
}

interface ProgressRingProps {
  anchor: PlaybackAnchor;
  size: number;
  trackColor: string;
  children: ReactNode;
}

/**
 * The arc is two semicircles, each of which rotates into its half of the ring. An animated SVG stroke
 * would be rasterized again on every change.
 */
export function ProgressRing({
  anchor,
  size,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { accent } = useColors();
  const semicircle = (
    <HalfClip side="left" size={size}>
      <View style={[styles.circle, { borderColor: accent }]} />
    </HalfClip>
  );
  const cap = <View style={[styles.cap, { backgroundColor: accent }]} />;
  const layer = { anchor, size };

  return (
    <View style={[styles.ring, { height: size, width: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <View style={[styles.circle, { borderColor: trackColor }]} />
        <HalfClip side="right" size={size}>
          <RotatingLayer {...layer} maxDeg={180} minDeg={0}>
            {semicircle}
          </RotatingLayer>
        </HalfClip>
        <HalfClip side="left" size={size}>
          <RotatingLayer {...layer} maxDeg={360} minDeg={180}>
            {semicircle}
          </RotatingLayer>
        </HalfClip>
        {/* The caps round the start, cover the gap between the halves and round the end. */}
        {cap}
        <RotatingLayer {...layer} maxDeg={180} minDeg={0}>
          {cap}
        </RotatingLayer>
        <RotatingLayer {...layer} maxDeg={360} minDeg={0} testID="player.ringEnd">
          {cap}
        </RotatingLayer>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  clip: { overflow: 'hidden', position: 'absolute' },
  circle: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, borderWidth: STROKE_WIDTH },
  cap: {
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    height: STROKE_WIDTH,
    width: STROKE_WIDTH,
  },
});
