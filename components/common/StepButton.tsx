import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { ROUND_BUTTON_STYLE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

const REPEAT_INTERVAL_MS = 90;

interface StepButtonProps {
  direction: 1 | -1;
  /** The name of the value, such as "inhale". */
  valueName: string;
  onStep: (direction: 1 | -1) => void;
  isDisabled?: boolean;
  color?: ColorName;
  backgroundColor: ColorName;
}

/** A round plus or minus button that repeats while it is held. */
export function StepButton({
  direction,
  valueName,
  onStep,
  isDisabled,
  color = 'text',
  backgroundColor,
}: StepButtonProps): ReactElement {
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const StepIcon = direction === 1 ? PlusIcon : MinusIcon;
  // Reaching the limit disables the button, after which the release is never reported.
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep(direction)));

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      accessibilityLabel={`${direction === 1 ? 'Increase' : 'Decrease'} ${valueName}`}
      disabled={isDisabled}
      onLongPress={() => setIsHeld(true)}
      onPress={() => onStep(direction)}
      onPressOut={() => setIsHeld(false)}
      style={[ROUND_BUTTON_STYLE, { backgroundColor: colors[backgroundColor] }]}
    >
      <StepIcon color={isDisabled ? colors.track : colors[color]} size={18} weight="bold" />
    </Touchable>
  );
}
