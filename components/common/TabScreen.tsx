import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Heading } from './Heading';

interface TabTitleProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function TabTitle({ title, subtitle, accessory }: TabTitleProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <Heading variant="title">{title}</Heading>
        {subtitle !== undefined && (
          <AppText color="textSecondary" variant="small">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

/** The frame of a tab: a large title over scrolling content. The tab bar covers the bottom inset. */
export function TabScreen({
  children,
  ...titleProps
}: TabTitleProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <TabTitle {...titleProps} />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.betweenCards,
    paddingBottom: SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingBottom: 4,
    paddingTop: 12,
  },
  titles: { flex: 1 },
});
