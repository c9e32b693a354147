import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const colors = useColors();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View style={styles.error}>
      <WarningCircleIcon color={colors.danger} size={16} weight="fill" />
      <AppText color="danger" style={styles.message} variant="small">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
