import type { Icon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accentText' },
  raised: { background: 'raisedSurface', foreground: 'accentText' },
  destructive: { background: 'danger', foreground: 'background' },
  link: { background: null, foreground: 'accentText' },
  destructiveLink: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  iconWeight?: IconWeight;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  iconWeight = 'fill',
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const color = isDisabled ? 'textSecondary' : foreground;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && {
          minHeight: BUTTON_HEIGHT,
          backgroundColor: colors[isDisabled ? 'border' : background],
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && ButtonIcon && <ButtonIcon color={colors[color]} size={20} weight={iconWeight} />}
      <AppText
        color={color}
        isCentered
        style={styles.label}
        variant={background ? 'heading' : 'bodyStrong'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
});
