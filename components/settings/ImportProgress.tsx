import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';

interface ImportProgressProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ title, fraction }: ImportProgressProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  useAnnouncement(title);
  return (
    <EmptyState mascotPose="journal" mascotSize={150} title={title}>
      <View
        accessibilityLabel={title}
        accessibilityRole="progressbar"
        accessible
        aria-valuemax={100}
        aria-valuemin={0}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.fill, { backgroundColor: colors.accent, width: `${percent}%` }]} />
        </View>
        <AppText color="textSecondary" isCentered variant="smallStrong">
          {percent}%
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, width: 240 },
  track: { borderRadius: RADIUS.pill, height: 10, overflow: 'hidden' },
  fill: { borderRadius: RADIUS.pill, height: '100%' },
});
