import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Text grows with the system setting up to 200%; text that is large already grows less. */
function getMaxFontScale(variant: TextVariant): number {
  const fontSize = TEXT_STYLES[variant].fontSize ?? 0;
  if (fontSize >= 28) return 1.4;
  return fontSize >= 20 ? 1.7 : 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
