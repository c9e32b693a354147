import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays in thumb reach below the content, and rises with the keyboard. */
  footer?: ReactNode;
  color?: ColorName;
}

/** The frame of a stack screen: safe areas, scrolling content and keyboard handling. */
export function Screen({
  header,
  children,
  footer,
  color = 'background',
}: ScreenProps): ReactElement {
  const backgroundColor = useColors()[color];
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor, paddingBottom: footer ? insets.bottom : 0, paddingTop: insets.top },
      ]}
    >
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.screen}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.betweenCards + (footer ? 0 : insets.bottom) },
        ]}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.betweenCards,
    paddingHorizontal: SPACING.screen,
    paddingTop: 8,
  },
  footer: {
    gap: 4,
    paddingBottom: SPACING.betweenCards,
    paddingHorizontal: SPACING.screen,
    paddingTop: 8,
  },
});
