import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface InlineNoticeProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A lasting message inside a screen, with the action that resolves it. */
export function InlineNotice({ message, action }: InlineNoticeProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Card
      color="accentSurface"
      style={[
        styles.notice,
        { borderColor: colors.accentSurfaceStrong },
        action && styles.withAction,
      ]}
    >
      <AppText variant="small">{message}</AppText>
      {action && <Button {...action} style={styles.action} variant="link" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, paddingVertical: 12 },
  withAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
