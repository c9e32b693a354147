import WheelPicker, {
  useScrollContentOffset,
  usePickerItemHeight,
  withVirtualized,
  type RenderItemProps,
} from '@quidone/react-native-wheel-picker';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { MAX_DURATION_MIN } from '../../domain/sessionPlan';
import { formatCount } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { getAdjustableProps } from '../common/getAdjustableProps';

const VirtualizedWheel = withVirtualized(WheelPicker);
const ITEMS = Array.from({ length: MAX_DURATION_MIN }, (_, index) => ({ value: index + 1 }));
const ITEM_HEIGHT = 58;

/** Grows as it reaches the middle of the wheel. */
function WheelItem({ item, index }: RenderItemProps<{ value: number }>): ReactElement {
  const itemHeight = usePickerItemHeight();
  const scale = useScrollContentOffset().interpolate({
    inputRange: [index - 1, index, index + 1].map((itemIndex) => itemIndex * itemHeight),
    outputRange: [0.62, 1, 0.62],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.item, { transform: [{ scale }] }]}>
      <AppText allowFontScaling={false} variant="numberLarge">
        {item.value}
      </AppText>
    </Animated.View>
  );
}

const renderItem = (props: RenderItemProps<{ value: number }>): ReactElement => (
  <WheelItem {...props} />
);

interface DurationWheelProps {
  durationMin: number;
  onChange: (durationMin: number) => void;
}

/** A virtualized list, so it must not be placed inside a vertical scroll view. */
export function DurationWheel({ durationMin, onChange }: DurationWheelProps): ReactElement {
  const { device } = useAppContext().services;
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const valueText = formatCount(durationMin, 'minute');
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
      <View aria-hidden style={styles.wheel}>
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
          enableScrollByTapOnItem
          itemHeight={ITEM_HEIGHT}
          onValueChanged={({ item }) => onChange(item.value)}
          onValueChanging={device.vibrateForSelection}
          renderItem={renderItem}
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
  wheel: { justifyContent: 'center' },
  selection: {
    borderRadius: RADIUS.card,
    height: ITEM_HEIGHT + 4,
    justifyContent: 'center',
    left: 0,
    position: 'absolute',
    right: 0,
  },
  unit: { left: '50%', marginLeft: 36, paddingTop: 12, position: 'absolute' },
  item: { alignItems: 'center', height: ITEM_HEIGHT, justifyContent: 'center' },
});
