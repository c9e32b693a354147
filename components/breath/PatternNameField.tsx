import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { MAX_PATTERN_NAME_LENGTH } from '../../domain/breathPattern';
import { countCharacters } from '../../domain/text';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';

interface PatternNameFieldProps {
  name: string;
  errorMessage: string | undefined;
  isReadOnly: boolean;
  onChange: (name: string) => void;
}

export function PatternNameField({
  name,
  errorMessage,
  isReadOnly,
  onChange,
}: PatternNameFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText aria-hidden color="textSecondary" variant="small">
        Name
      </AppText>
      <Card style={styles.box}>
        <TextInput
          accessibilityHint={errorMessage}
          accessibilityLabel="Name"
          maxFontSizeMultiplier={2}
          onChangeText={onChange}
          placeholder="Name your pattern"
          placeholderTextColor={colors.textSecondary}
          readOnly={isReadOnly}
          returnKeyType="done"
          selectionColor={colors.accent}
          style={[styles.input, { color: colors.text }]}
          value={name}
        />
        <AppText color="textSecondary" variant="caption">
          {countCharacters(name)} / {MAX_PATTERN_NAME_LENGTH}
        </AppText>
      </Card>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingVertical: 0 },
  input: {
    flex: 1,
    fontFamily: TEXT_STYLES.bodyStrong.fontFamily,
    fontSize: 16,
    minHeight: BUTTON_HEIGHT,
    minWidth: 0,
    padding: 0,
  },
});
