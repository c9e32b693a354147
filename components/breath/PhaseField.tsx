import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { MAX_PHASE_SEC, PHASE_NAMES, type Phase } from '../../domain/breathPattern';
import { parseSeconds, stepSeconds } from '../../domain/patternDraft';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { StepButton } from '../common/StepButton';

interface PhaseFieldProps {
  phase: Phase;
  text: string;
  errorMessage: string | undefined;
  isReadOnly: boolean;
  onChange: (text: string) => void;
}

/** The length of one phase, typed or stepped, with its explanation when it is invalid. */
export function PhaseField({
  phase,
  text,
  errorMessage,
  isReadOnly,
  onChange,
}: PhaseFieldProps): ReactElement {
  const colors = useColors();
  const inputWidth = 50 * Math.min(2, useWindowDimensions().fontScale);
  const name = PHASE_NAMES[phase];
  const seconds = parseSeconds(text);
  const color = errorMessage ? 'danger' : 'text';
  const buttonProps = {
    backgroundColor: 'raisedSurface',
    color,
    valueName: name.toLowerCase(),
    onStep: (direction: 1 | -1) => onChange(stepSeconds(text, direction)),
  } as const;

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <AppText color={color} style={styles.name} variant="bodyStrong">
          {name}
        </AppText>
        <View style={styles.controls}>
          <StepButton direction={-1} isDisabled={isReadOnly || seconds <= 0} {...buttonProps} />
          <TextInput
            accessibilityHint={errorMessage}
            accessibilityLabel={`${name} in seconds`}
            inputMode="decimal"
            maxFontSizeMultiplier={2}
            onChangeText={onChange}
            readOnly={isReadOnly}
            returnKeyType="done"
            selectTextOnFocus
            selectionColor={colors.accent}
            style={[styles.input, { color: colors[color], width: inputWidth }]}
            value={text}
          />
          <AppText aria-hidden color={color} style={styles.unit} variant="heading">
            s
          </AppText>
          <StepButton
            direction={1}
            isDisabled={isReadOnly || seconds >= MAX_PHASE_SEC}
            {...buttonProps}
          />
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: 8 },
  line: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexGrow: 1 },
  controls: { alignItems: 'center', flexDirection: 'row' },
  input: {
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: 17,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'right',
  },
  unit: { marginLeft: 4, marginRight: 18 },
});
