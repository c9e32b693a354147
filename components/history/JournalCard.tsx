import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOOD_NAMES, type Mood } from '../../domain/journal';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MoodFace } from '../journal/MoodFace';

interface JournalCardProps {
  mood: Mood;
  text: string;
  onEdit: () => void;
}

/** A saved journal entry, with its reflection in full. */
export function JournalCard({ mood, text, onEdit }: JournalCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card color="accentSurface" style={styles.card}>
      <View style={styles.header}>
        <MoodFace mood={mood} size={52} />
        <View accessible style={styles.mood}>
          <AppText color="textSecondary" variant="caption">
            You felt
          </AppText>
          <AppText variant="sectionTitle">{MOOD_NAMES[mood]}</AppText>
        </View>
        <IconButton
          backgroundColor={colors.background}
          color={colors.accentText}
          icon={PencilSimpleIcon}
          label="Edit journal entry"
          onPress={onEdit}
          weight="fill"
        />
      </View>
      {text !== '' && <AppText selectable>{text}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  mood: { flex: 1 },
});
