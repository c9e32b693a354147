import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PatternCurve } from '../../components/breath/PatternCurve';
import { PatternNameField } from '../../components/breath/PatternNameField';
import { PhaseField } from '../../components/breath/PhaseField';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { InlineNotice } from '../../components/common/InlineNotice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SPACING } from '../../constants/layout';
import { getCycleSec, PHASES } from '../../domain/breathPattern';
import { canCreatePattern, canEditPattern } from '../../domain/entitlements';
import {
  createPatternDraft,
  getDraftErrors,
  getDraftTiming,
  NEW_PATTERN_DRAFT,
} from '../../domain/patternDraft';
import { formatCount } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsPro } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showDialog } from '../../stores/dialogStore';
import { deletePattern, savePattern } from '../../stores/patternStore';
import { openPaywall } from '../../stores/proStore';

export function PatternEditorScreen({
  route,
}: StaticScreenProps<{ patternId?: string }>): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const isPro = useIsPro();
  const curveWidth = useWindowDimensions().width - 4 * SPACING.screen;
  // Read once, so that the screen keeps its content while it slides away after a delete.
  const [pattern] = useState(() =>
    app.patternStore.getState().customPatterns.find(({ id }) => id === route.params.patternId),
  );
  // Chosen once, so that a repeated save replaces the first one.
  const [patternId] = useState(() => pattern?.id ?? app.services.device.createUuid());
  const initialDraft = pattern ? createPatternDraft(pattern) : NEW_PATTERN_DRAFT;
  const [draft, setDraft] = useState(initialDraft);

  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const leaveScreen = useUnsavedChangesGuard(hasChanges);
  const isReadOnly = !(pattern ? canEditPattern(pattern, isPro) : canCreatePattern(isPro));
  const errors = getDraftErrors(draft);
  const timing = getDraftTiming(draft);

  const [handleSave, isSaving] = useExclusiveAction(async () => {
    const createdAt = pattern?.createdAt ?? app.services.clock.getNow();
    if (
      await savePattern(app, {
        id: patternId,
        name: draft.name.trim(),
        ...timing,
        builtIn: false,
        createdAt,
      })
    )
      leaveScreen();
  });

  async function handleDelete(): Promise<void> {
    const isConfirmed = await showDialog(app, {
      title: 'Delete this pattern?',
      message: `“${initialDraft.name}” will be removed. Sessions you did with it stay in your History.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed && (await deletePattern(app, patternId))) leaveScreen();
  }

  const editorTitle = pattern ? 'Edit pattern' : 'New pattern';
  const saveButton = (
    <Button
      isBusy={isSaving}
      isDisabled={Object.values(errors).some(Boolean)}
      label="Save"
      onPress={handleSave}
    />
  );

  return (
    <Screen
      footer={isReadOnly ? undefined : saveButton}
      header={<ScreenHeader title={isReadOnly ? 'Pattern' : editorTitle} />}
    >
      {isReadOnly && (
        <InlineNotice
          action={{ label: 'See Pro', onPress: () => openPaywall(app) }}
          message="You can still breathe with your patterns. Changing them needs Pro."
        />
      )}
      <Card color="accentSurface" style={styles.preview}>
        <PatternCurve
          color={colors.accentIcon}
          height={76}
          strokeWidth={6}
          timing={timing}
          width={curveWidth}
        />
        <AppText color="textSecondary" isCentered variant="small">
          One breath takes {formatCount(getCycleSec(timing), 'second')}
        </AppText>
      </Card>
      <PatternNameField
        errorMessage={hasChanges ? errors.name : undefined}
        isReadOnly={isReadOnly}
        name={draft.name}
        onChange={(name) => setDraft({ ...draft, name })}
      />
      <Card hasRows style={styles.phases}>
        {PHASES.map((phase) => (
          <PhaseField
            key={phase}
            errorMessage={errors[phase]}
            isReadOnly={isReadOnly}
            onChange={(text) => setDraft({ ...draft, [phase]: text })}
            phase={phase}
            text={draft[phase]}
          />
        ))}
      </Card>
      {pattern && !isReadOnly && (
        <Button label="Delete pattern" onPress={handleDelete} variant="destructiveLink" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: 8, paddingTop: 24 },
  phases: { paddingRight: 10 },
});
