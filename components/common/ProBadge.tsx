import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** Appended to the accessibility label of a control that shows the badge. */
export function appendLockLabel(label: string, isLocked: boolean | undefined): string {
  return isLocked ? `${label}, needs Pro` : label;
}

export function ProBadge(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
      <LockSimpleIcon color={colors.accentText} size={12} weight="fill" />
      <AppText color="accentText" variant="captionStrong">
        Pro
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
