import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { MAX_REFLECTION_LENGTH, reflectionSchema, type JournalDraft } from '../../domain/journal';
import { countCharacters, formatNumber } from '../../domain/text';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Heading } from '../common/Heading';
import { MoodPicker } from './MoodPicker';

interface JournalFormProps {
  title: string;
  draft: JournalDraft;
  onChange: (draft: JournalDraft) => void;
}

/** The mood and the reflection. A reflection that is too long is explained, never cut off. */
export function JournalForm({ title, draft, onChange }: JournalFormProps): ReactElement {
  const colors = useColors();
  const errorMessage = reflectionSchema.safeParse(draft.text).error?.issues[0]?.message;
  return (
    <View style={styles.form}>
      <Heading>{title}</Heading>
      <MoodPicker onChange={(mood) => onChange({ ...draft, mood })} value={draft.mood} />
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <TextInput
          accessibilityLabel="Reflection"
          maxFontSizeMultiplier={2}
          multiline
          onChangeText={(text) => onChange({ ...draft, text })}
          placeholder="Anything you noticed? (optional)"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={[styles.input, { color: colors.text }]}
          value={draft.text}
        />
        <AppText
          color={errorMessage ? 'danger' : 'textSecondary'}
          style={styles.counter}
          variant="caption"
        >
          {formatNumber(countCharacters(draft.text))} / {formatNumber(MAX_REFLECTION_LENGTH)}
        </AppText>
      </View>
      <FieldError message={errorMessage} />
      {draft.mood === null && draft.text !== '' && (
        <AppText color="textSecondary" variant="small">
          Pick a mood to save your reflection.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10 },
  field: { borderRadius: RADIUS.button, paddingHorizontal: 14, paddingVertical: 10 },
  input: {
    ...TEXT_STYLES.body,
    maxHeight: 168,
    minHeight: 72,
    padding: 0,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end' },
});
