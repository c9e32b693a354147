import type { Icon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ROUND_BUTTON_STYLE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  weight?: IconWeight;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color,
  backgroundColor,
  weight = 'bold',
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[ROUND_BUTTON_STYLE, { backgroundColor }]}
    >
      <ButtonIcon
        color={isDisabled ? colors.track : (color ?? colors.text)}
        size={22}
        weight={weight}
      />
    </Touchable>
  );
}
