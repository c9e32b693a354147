import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CUSTOM_PATTERN_TINT, PATTERN_TINTS } from '../../constants/colors';
import type { BreathTiming } from '../../domain/breathPattern';
import { getCoverRadius } from '../common/Cover';
import { PatternCurve } from './PatternCurve';

interface PatternCoverProps {
  patternId: string | null;
  timing: BreathTiming;
  size: number;
}

export function PatternCover({ patternId, timing, size }: PatternCoverProps): ReactElement {
  const tint = PATTERN_TINTS[patternId ?? ''] ?? CUSTOM_PATTERN_TINT;
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        {
          backgroundColor: tint.fill,
          borderRadius: getCoverRadius(size),
          height: size,
          width: size,
        },
      ]}
    >
      <PatternCurve
        color={tint.stroke}
        height={size * 0.42}
        strokeWidth={size / 14}
        timing={timing}
        width={size * 0.78}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
