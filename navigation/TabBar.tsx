import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Icon } from 'phosphor-react-native';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, Icon> = {
  Home: HouseIcon,
  Breathe: WindIcon,
  Guided: HeadphonesIcon,
  History: ChartBarIcon,
  Favorites: HeartIcon,
};

/** iOS has no trait for `tab`; VoiceOver reads the buttons of a tab bar as tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessibilityRole={ROLES.bar}
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, 4),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const TabIcon = TAB_ICONS[name as keyof TabParamList];
        return (
          <Touchable
            key={key}
            accessibilityLabel={name}
            accessibilityRole={ROLES.tab}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <TabIcon
              color={isSelected ? colors.accentIcon : colors.iconMuted}
              size={26}
              weight="fill"
            />
            <AppText
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
              variant="captionStrong"
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: '0 -4px 10px rgba(0, 0, 0, 0.03)',
    flexDirection: 'row',
    paddingHorizontal: 6,
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: 2, paddingTop: 9 },
});
