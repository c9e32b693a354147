import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMaxMinutes, type ChartBar } from '../../domain/historyChart';
import { MoodFace } from '../journal/MoodFace';
import { BarPlot, getBarHeight } from './BarPlot';
import { ChartLabel } from './ChartLabel';

const FACE_SIZE = 28;
const VALUE_LABEL_HEIGHT = 24;

/** Seven wide bars, with the minutes above each and the weekday and mood below. */
export function WeekChart({ bars }: { bars: ChartBar[] }): ReactElement {
  const maxMinutes = getMaxMinutes(bars);
  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <BarPlot bars={bars} cornerRadius={8} maxMinutes={maxMinutes} />
        <View style={[StyleSheet.absoluteFill, styles.columns, styles.values]}>
          {bars.map(({ minutes }, index) => (
            <View
              key={index}
              style={[styles.column, { paddingBottom: getBarHeight(minutes, maxMinutes) + 3 }]}
            >
              {minutes > 0 && <ChartLabel>{minutes}</ChartLabel>}
            </View>
          ))}
        </View>
      </View>
      <View style={styles.columns}>
        {bars.map(({ axisLabel, isHighlighted, mood }, index) => (
          <View key={index} style={styles.column}>
            <ChartLabel color={isHighlighted ? 'text' : 'textSecondary'}>{axisLabel}</ChartLabel>
            {mood !== null && <MoodFace mood={mood} size={FACE_SIZE} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4, marginHorizontal: -8 },
  plot: { paddingTop: VALUE_LABEL_HEIGHT },
  columns: { flexDirection: 'row' },
  values: { alignItems: 'flex-end' },
  column: { alignItems: 'center', flex: 1, gap: 2 },
});
