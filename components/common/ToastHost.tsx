import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACING } from '../../constants/layout';
import { useNoticeStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import type { Notice } from '../../stores/noticeStore';
import { AppText } from './AppText';

const VISIBILITY_MS: Record<Notice['type'], number> = { success: 3000, info: 5000, error: 7000 };

function ToastView({
  icon: ToastIcon,
  message,
  isVisible,
}: {
  icon: Icon;
  message?: string;
  isVisible: boolean;
}): ReactElement | null {
  const colors = useColors();
  if (!message) return null;
  return (
    <View
      aria-hidden={!isVisible}
      onTouchEnd={() => Toast.hide()}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <View>
        <ToastIcon color={colors.accentIcon} size={22} weight="fill" />
      </View>
      <AppText color="background" style={styles.message} variant="smallStrong">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastView icon={CheckCircleIcon} isVisible={isVisible} message={text1} />
  ),
  info: ({ text1, isVisible }) => (
    <ToastView icon={InfoIcon} isVisible={isVisible} message={text1} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastView icon={WarningCircleIcon} isVisible={isVisible} message={text1} />
  ),
};

/** Draws the notices that `showNotice` raises. A tap or a swipe dismisses one. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useNoticeStore((state) => state.notice);
  useEffect(() => {
    if (!notice) return;
    Toast.show({
      type: notice.type,
      text1: notice.message,
      visibilityTime: VISIBILITY_MS[notice.type],
    });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 6} />;
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.insideCard,
    paddingVertical: 12,
  },
  message: { flexShrink: 1 },
});
