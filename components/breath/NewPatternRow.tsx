import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUND_BUTTON_STYLE, RADIUS, SPACING } from '../../constants/layout';
import { canCreatePattern } from '../../domain/entitlements';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsPro } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { runWhenUnlocked } from '../../stores/proStore';
import { AppText } from '../common/AppText';
import { appendLockLabel, ProBadge } from '../common/ProBadge';
import { Touchable } from '../common/Touchable';

export function NewPatternRow(): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const colors = useColors();
  const isLocked = !canCreatePattern(useIsPro());
  return (
    <Touchable
      accessibilityLabel={appendLockLabel('New pattern', isLocked)}
      onPress={() => runWhenUnlocked(app, isLocked, () => navigation.navigate('PatternEditor', {}))}
      style={[styles.row, { borderColor: colors.track }]}
    >
      <View style={[ROUND_BUTTON_STYLE, { backgroundColor: colors.accentSurface }]}>
        <PlusIcon color={colors.accentText} size={20} weight="bold" />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">New pattern</AppText>
        <AppText color="textSecondary" variant="small">
          Set your own pace
        </AppText>
      </View>
      {isLocked && <ProBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 2,
    flexDirection: 'row',
    gap: 12,
    padding: SPACING.insideCard,
  },
  texts: { flex: 1 },
});
