import WheelPicker, {
  useScrollContentOffset,
  withVirtualized,
  type RenderItemContainerProps,
} from '@quidone/react-native-wheel-picker';
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { MAX_DURATION_MIN } from '../../domain/sessionPlan';
import { formatCount } from '../../domain/text';
import { useColors } from '../../hooks/useTheme';
import { useWheelValue } from '../../hooks/useWheelValue';
import { AppText } from '../common/AppText';
import { getAdjustableProps } from '../common/getAdjustableProps';

const VirtualizedWheel = withVirtualized(WheelPicker);
const ITEMS = Array.from({ length: MAX_DURATION_MIN }, (_, index) => ({ value: index + 1 }));
const ITEM_HEIGHT = 50;

type WheelItemProps = RenderItemContainerProps<{ value: number }>;

/** Grows and darkens toward the middle. It replaces the library's item, which is bent around a drum. */
function WheelItem({ item, index, listRef }: Omit<WheelItemProps, 'key'>): ReactElement {
  const scrollOffset = useScrollContentOffset();
  const inputRange = [-3, -2, -1, 0, 1, 2, 3].map((distance) => (index + distance) * ITEM_HEIGHT);
  const interpolate = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    scrollOffset.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const style = {
    opacity: interpolate([0, 0.25, 0.5, 1, 0.5, 0.25, 0]),
    transform: [
      { translateY: interpolate([-18, -8, 0, 0, 0, 8, 18]) },
      { scale: interpolate([0.4, 0.48, 0.6, 1, 0.6, 0.48, 0.4]) },
    ],
  };
  return (
    // Not a button, because the wheel as a whole is the one control that takes focus.
    <Animated.View
      onResponderRelease={() => listRef.current?.scrollToIndex({ index, animated: true })}
      onStartShouldSetResponder={() => true}
      style={[styles.item, style]}
    >
      <AppText allowFontScaling={false} variant="numberLarge">
        {item.value}
      </AppText>
    </Animated.View>
  );
}

function renderWheelItem({ key, ...itemProps }: WheelItemProps): ReactElement {
  return <WheelItem key={key} {...itemProps} />;
}

export interface DurationWheelHandle {
  /** Differs from `durationMin` while the wheel still coasts, because it reports a value only at rest. */
  getVisibleDurationMin(): number;
}

interface DurationWheelProps {
  ref: Ref<DurationWheelHandle>;
  durationMin: number;
  onChange: (durationMin: number) => void;
}

/** A virtualized list, so it must not be placed inside a vertical scroll view. */
export function DurationWheel({ ref, durationMin, onChange }: DurationWheelProps): ReactElement {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const valueText = formatCount(durationMin, 'minute');
  const { getVisibleValue, handleTouchStart, handleValueChanging, handleValueChanged } =
    useWheelValue(durationMin, onChange);
  useImperativeHandle(ref, () => ({ getVisibleDurationMin: getVisibleValue }));

  return (
    <View
      {...getAdjustableProps({
        label: 'Duration',
        value: durationMin,
        min: 1,
        max: MAX_DURATION_MIN,
        valueText,
        onChange,
      })}
    >
      <View aria-hidden onTouchStart={handleTouchStart} style={styles.wheel}>
        <View style={[styles.selection, { backgroundColor: colors.accentSurface }]}>
          <AppText
            color="accentText"
            maxFontSizeMultiplier={1.5}
            style={styles.unit}
            variant="bodyStrong"
          >
            min
          </AppText>
        </View>
        <VirtualizedWheel
          data={ITEMS}
          itemHeight={ITEM_HEIGHT}
          onValueChanged={({ item }) => handleValueChanged(item.value)}
          onValueChanging={({ item }) => handleValueChanging(item.value)}
          renderItemContainer={renderWheelItem}
          renderOverlay={null}
          value={durationMin}
          visibleItemCount={height / fontScale < 720 ? 3 : 5}
          width="100%"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { justifyContent: 'center', paddingVertical: 4 },
  selection: {
    borderRadius: RADIUS.card,
    height: ITEM_HEIGHT + 12,
    justifyContent: 'center',
    left: 0,
    position: 'absolute',
    right: 0,
  },
  unit: { left: '50%', marginLeft: 36, paddingTop: 12, position: 'absolute' },
  item: { alignItems: 'center', height: ITEM_HEIGHT, justifyContent: 'center' },
});
