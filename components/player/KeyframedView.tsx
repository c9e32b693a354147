import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  type CSSAnimationTimingFunction,
} from 'react-native-reanimated';
import type { PlaybackAnchor } from '../../hooks/usePlaybackAnchor';

interface KeyframedViewProps extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  anchor: PlaybackAnchor;
  /** The animation repeats with this period until the practice ends. */
  periodSec: number;
  /** Offsets into the period. Its end is always a keyframe. */
  keyframeTimesSec: number[];
  easing: CSSAnimationTimingFunction;
  getTransform(elapsedSec: number): ViewStyle['transform'];
}

/**
 * A view whose transform follows the session without JavaScript on each frame. Reduce Motion does not
 * shorten a keyframe animation, so the guide keeps its pace.
 */
export function KeyframedView({
  anchor,
  periodSec,
  keyframeTimesSec,
  easing,
  getTransform,
  style,
  ...viewProps
}: KeyframedViewProps): ReactElement {
  const animation: CSSAnimationProperties = {
    animationName: Object.fromEntries(
      [...keyframeTimesSec, periodSec].map((timeSec) => [
        timeSec / periodSec,
        { transform: getTransform(timeSec) },
      ]),
    ),
    animationDelay: Math.round(-anchor.elapsedSec * 1000),
    animationDuration: periodSec * 1000,
    animationFillMode: 'forwards',
    animationIterationCount: anchor.durationSec / periodSec,
    animationTimingFunction: easing,
  };
  return (
    <Animated.View
      // The delay counts from the start of the animation, so a new anchor needs a new view.
      key={anchor.originSec}
      {...viewProps}
      style={[
        style,
        { transform: getTransform(Math.max(0, anchor.elapsedSec)) },
        anchor.originSec !== null && animation,
      ]}
    />
  );
}
