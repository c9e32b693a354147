import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAppContext } from '../../hooks/useAppContext';
import { useDialogStore } from '../../hooks/useStores';
import { useColors, useIsDarkTheme } from '../../hooks/useTheme';
import { closeDialog } from '../../stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Heading } from './Heading';
import { Mascot } from './Mascot';

/** Draws the dialog that `showDialog` opened. */
export function DialogHost(): ReactElement | null {
  const app = useAppContext();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const insets = useSafeAreaInsets();
  const content = useDialogStore((state) => state.dialog?.content);
  if (!content) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, mascotPose = 'hold' } = content;
  const cancelDialog = (): void => closeDialog(app, false);
  return (
    <Modal
      accessibilityLabel={title}
      animationType="fade"
      navigationBarTranslucent
      onRequestClose={cancelDialog}
      statusBarTranslucent
      transparent
    >
      <ScrollView
        contentContainerStyle={[
          styles.backdrop,
          {
            paddingBottom: insets.bottom + SPACING.screen,
            paddingTop: insets.top + SPACING.screen,
          },
        ]}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.backdrop }}
      >
        <View
          onAccessibilityEscape={cancelDialog}
          style={[
            styles.dialog,
            { backgroundColor: isDarkTheme ? colors.surface : colors.background },
          ]}
        >
          <View style={styles.texts}>
            <Mascot pose={mascotPose} size={92} />
            <Heading isCentered>{title}</Heading>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </View>
          <Button
            label={confirmLabel}
            onPress={() => closeDialog(app, true)}
            variant={isDestructive ? 'destructive' : 'primary'}
          />
          {cancelLabel !== undefined && (
            <Button label={cancelLabel} onPress={cancelDialog} variant="link" />
          )}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
  },
  dialog: {
    borderRadius: RADIUS.sheet,
    gap: 8,
    maxWidth: 340,
    padding: SPACING.screen,
    width: '100%',
  },
  texts: { alignItems: 'center', gap: 6, paddingBottom: 12 },
});
