import { useNavigation } from '@react-navigation/native';
import type { Icon } from 'phosphor-react-native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import type { OverlayColors } from '../../constants/scenes';
import { formatNumber } from '../../domain/text';
import { useIsNarrowScreen } from '../../hooks/useScreenSize';
import { usePracticeStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface StatPillProps {
  icon: Icon;
  iconColor: string;
  text: string;
  overlay: OverlayColors;
}

function StatPill({ icon: PillIcon, iconColor, text, overlay }: StatPillProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      accessibilityRole="button"
      accessibilityHint="Opens History"
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
      style={[styles.pill, isNarrow && styles.narrowPill, { backgroundColor: overlay.control }]}
    >
      <PillIcon color={iconColor} size={isNarrow ? 16 : 20} weight="fill" />
      <AppText style={{ color: overlay.text }} variant={isNarrow ? 'captionStrong' : 'smallStrong'}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** The controls that float over the top of the scene. */
export function HomeHeader({ overlay }: { overlay: OverlayColors }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const streakDayCount = usePracticeStore(({ streak }) => streak.current);
  const todayMinutes = usePracticeStore((practice) => practice.todayMinutes);
  return (
    <View style={styles.header}>
      <View style={styles.pills}>
        <StatPill
          icon={FireIcon}
          iconColor={colors.favorite}
          overlay={overlay}
          text={`${formatNumber(streakDayCount)}-day streak`}
        />
        <StatPill
          icon={ClockIcon}
          iconColor={colors.accentIcon}
          overlay={overlay}
          text={`${formatNumber(todayMinutes)} min today`}
        />
      </View>
      <IconButton
        backgroundColor={overlay.control}
        color={overlay.text}
        icon={GearSixIcon}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
        weight="fill"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 4, paddingHorizontal: SPACING.screen, paddingTop: 6 },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 10,
    paddingRight: 13,
  },
  narrowPill: { gap: 4, paddingLeft: 8, paddingRight: 10 },
});
