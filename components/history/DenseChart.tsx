import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMaxMinutes, type ChartBar } from '../../domain/historyChart';
import { formatNumber } from '../../domain/text';
import { useColors } from '../../hooks/useTheme';
import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';

/** The narrow bars of a day or a month. A line at the highest bar gives the scale. */
export function DenseChart({ bars }: { bars: ChartBar[] }): ReactElement {
  const colors = useColors();
  const maxMinutes = getMaxMinutes(bars);
  const ticks = bars.flatMap(({ axisLabel }, index) => (axisLabel ? [{ axisLabel, index }] : []));
  return (
    <View style={styles.chart}>
      <View>
        {maxMinutes > 0 && (
          <View style={[styles.scale, { borderColor: colors.track }]}>
            <ChartLabel>{formatNumber(maxMinutes)} min</ChartLabel>
          </View>
        )}
        <BarPlot bars={bars} cornerRadius={3} maxMinutes={maxMinutes} />
      </View>
      <View style={styles.axis}>
        {ticks.map(({ axisLabel, index }, tickIndex) => (
          <ChartLabel
            key={index}
            style={{ flex: (ticks[tickIndex + 1]?.index ?? bars.length) - index }}
          >
            {axisLabel}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4, paddingTop: 6 },
  scale: { alignItems: 'flex-end', borderBottomWidth: StyleSheet.hairlineWidth, paddingBottom: 2 },
  axis: { flexDirection: 'row' },
});
