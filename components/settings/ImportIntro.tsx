import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';

export const IMPORT_FORMATS = {
  backup: {
    icon: ArchiveIcon,
    name: 'Stillspring backup',
    description: 'History, journal, patterns and settings',
  },
  sessionCsv: {
    icon: TableIcon,
    name: 'Stillspring CSV',
    description: 'Sessions, moods and reflections',
  },
  insightTimer: {
    icon: TimerIcon,
    name: 'Insight Timer log',
    description: 'The CSV file that Insight Timer exports',
  },
};

export function ImportIntro(): ReactElement {
  const colors = useColors();
  return (
    <EmptyState
      mascotPose="journal"
      mascotSize={150}
      message="You’ll see what’s in the file before anything is added. Nothing is replaced or counted twice."
      title="Bring your practice along"
    >
      <Card style={styles.formats}>
        {Object.values(IMPORT_FORMATS).map(({ icon: FormatIcon, name, description }) => (
          <View key={name} style={styles.format}>
            <FormatIcon color={colors.accentIcon} size={22} weight="fill" />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText color="textSecondary" variant="caption">
                {description}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  formats: { alignSelf: 'stretch', gap: SPACING.insideCard },
  format: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
});
