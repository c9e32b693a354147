import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { getAdjustableProps, type AdjustableOptions } from './getAdjustableProps';
import { StepButton } from './StepButton';

/** A large whole number between a minus and a plus button, with a line that explains it. */
export function Stepper({
  caption,
  ...options
}: AdjustableOptions & { caption: string }): ReactElement {
  const { label, value, min, max, onChange } = options;
  const buttonProps = {
    backgroundColor: 'surface',
    valueName: label.toLowerCase(),
    onStep: (direction: number) => onChange(value + direction),
  } as const;
  return (
    <View style={styles.stepper}>
      <View style={styles.controls}>
        <StepButton direction={-1} isDisabled={value <= min} {...buttonProps} />
        <View style={styles.value} {...getAdjustableProps(options)}>
          <AppText isCentered variant="numberLarge">
            {value}
          </AppText>
        </View>
        <StepButton direction={1} isDisabled={value >= max} {...buttonProps} />
      </View>
      <AppText color="textSecondary" isCentered variant="small">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 2, paddingVertical: 8 },
  controls: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
  value: { minWidth: 124, paddingHorizontal: 8 },
});
