import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMilestone } from '../../domain/streak';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppContext } from '../../hooks/useAppContext';
import { usePermissionStore, usePracticeStore, useSettingsStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { requestNotificationPermission } from '../../stores/actions/syncReminders';
import { dismissMilestone } from '../../stores/practiceStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

/** Celebrates the milestone that is waiting, if there is one. */
export function MilestoneBanner({
  hasDismissButton,
}: {
  hasDismissButton?: boolean;
}): ReactElement | null {
  const app = useAppContext();
  const colors = useColors();
  const milestone = usePracticeStore((practice) => practice.milestone);
  const hasOfferedNotifications = useSettingsStore((settings) => settings.hasOfferedNotifications);
  const canAskForPermission = usePermissionStore(
    (permissions) => permissions.notifications === 'undetermined',
  );
  const message = milestone === null ? undefined : describeMilestone(milestone);
  useAnnouncement(message?.title);
  if (!message) return null;

  return (
    <Card color="accentSurfaceStrong" style={styles.banner}>
      <View style={styles.content}>
        <FireIcon color={colors.favorite} size={32} weight="fill" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{message.title}</AppText>
          <AppText variant="small">{message.body}</AppText>
        </View>
        {hasDismissButton && (
          <IconButton icon={XIcon} label="Dismiss" onPress={() => dismissMilestone(app)} />
        )}
      </View>
      {canAskForPermission && !hasOfferedNotifications && (
        <Button
          label="Turn on notifications"
          onPress={() => void requestNotificationPermission(app)}
          style={styles.offer}
          variant="raised"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 10, paddingVertical: 12 },
  content: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  offer: { minHeight: 44 },
});
