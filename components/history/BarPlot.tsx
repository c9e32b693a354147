import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { ChartBar } from '../../domain/historyChart';
import { useColors } from '../../hooks/useTheme';

const PLOT_HEIGHT = 88;
const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 8;
/** The share of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.64;

export function getBarHeight(minutes: number, maxMinutes: number): number {
  if (minutes === 0) return EMPTY_BAR_HEIGHT;
  return Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * PLOT_HEIGHT);
}

interface BarPlotProps {
  bars: ChartBar[];
  maxMinutes: number;
  cornerRadius: number;
}

/** The bars in equal columns. Widths are percentages, so the first frame needs no measurement. */
export function BarPlot({ bars, maxMinutes, cornerRadius }: BarPlotProps): ReactElement {
  const colors = useColors();
  const plotHeight = getBarHeight(maxMinutes, maxMinutes);
  const columnPercent = 100 / bars.length;
  return (
    <Svg height={plotHeight} width="100%">
      {bars.map(({ minutes, isHighlighted }, index) => {
        const height = getBarHeight(minutes, maxMinutes);
        const plainColor = minutes > 0 ? colors.accentMuted : colors.track;
        return (
          <Rect
            key={index}
            fill={isHighlighted ? colors.accent : plainColor}
            height={height}
            rx={Math.min(cornerRadius, height / 2)}
            width={`${columnPercent * BAR_WIDTH_RATIO}%`}
            x={`${columnPercent * (index + (1 - BAR_WIDTH_RATIO) / 2)}%`}
            y={plotHeight - height}
          />
        );
      })}
    </Svg>
  );
}
