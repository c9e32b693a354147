import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { InlineNotice } from '../../components/common/InlineNotice';
import { Screen } from '../../components/common/Screen';
import { JournalForm } from '../../components/journal/JournalForm';
import { MilestoneBanner } from '../../components/session/MilestoneBanner';
import { SessionSummary } from '../../components/session/SessionSummary';
import { SPACING } from '../../constants/layout';
import { journalDraftSchema, type JournalDraft } from '../../domain/journal';
import { isRecordable } from '../../domain/session';
import { useAppContext } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useColors, useIsDarkTheme } from '../../hooks/useTheme';
import { recordSession } from '../../stores/actions/recordSession';
import { saveJournalEntry } from '../../stores/actions/saveJournalEntry';
import { showDialog } from '../../stores/dialogStore';
import { showNotice } from '../../stores/noticeStore';
import { dismissMilestone } from '../../stores/practiceStore';
import type { SessionResult } from '../../stores/session/sessionStore';

function TooShortResult(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen color="warmBackground" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        mascotPose="seated"
        message="A session needs at least one minute to go into your History. The spring is here whenever you’re ready."
        title="Too short to count"
      />
    </Screen>
  );
}

function RecordedResult({ session, isSaved: wasSaved }: SessionResult): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const [draft, setDraft] = useState<JournalDraft>({ mood: null, text: '' });
  const [isSaved, setIsSaved] = useState(wasSaved);

  async function ensureSessionSaved(): Promise<boolean> {
    const isNowSaved = isSaved || (await recordSession(app, session));
    setIsSaved(isNowSaved);
    if (!isNowSaved) showNotice(app, 'Still not saved. Free up some space and try again.', 'error');
    return isNowSaved;
  }

  function leaveScreen(): void {
    if (!navigation.isFocused()) return;
    dismissMilestone(app);
    navigation.goBack();
  }

  const [handleSave, isSaving] = useExclusiveAction(async () => {
    if ((await ensureSessionSaved()) && (await saveJournalEntry(app, session.id, draft)))
      leaveScreen();
  });

  async function handleSkip(): Promise<void> {
    const confirmLeaving = (title: string, message: string): Promise<boolean> =>
      showDialog(app, {
        title,
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Go back',
        isDestructive: true,
        mascotPose: 'journal',
      });
    if (
      draft.text.trim() !== '' &&
      !(await confirmLeaving('Discard your reflection?', 'What you wrote won’t be kept.'))
    )
      return;
    if (
      (await ensureSessionSaved()) ||
      (await confirmLeaving(
        'Leave without saving?',
        'This session may be missing from your History.',
      ))
    )
      leaveScreen();
  }
  useBackButton(handleSkip);

  const footer = (
    <View style={styles.buttons}>
      <Button label="Skip" onPress={handleSkip} style={styles.skip} variant="raised" />
      <Button
        isBusy={isSaving}
        isDisabled={!journalDraftSchema.safeParse(draft).success}
        label="Save"
        onPress={handleSave}
        style={styles.save}
      />
    </View>
  );

  return (
    <Screen color="warmBackground" footer={footer}>
      <SessionSummary session={session} />
      {!isSaved && (
        <InlineNotice
          action={{ label: 'Try again', onPress: ensureSessionSaved }}
          message="This session couldn’t be saved yet. Your phone may be out of space."
        />
      )}
      <MilestoneBanner />
      <Card
        color="background"
        style={isDarkTheme && [styles.outlined, { borderColor: colors.border }]}
      >
        <JournalForm draft={draft} onChange={setDraft} title="How do you feel?" />
      </Card>
    </Screen>
  );
}

export function PostSessionScreen({ route }: StaticScreenProps<SessionResult>): ReactElement {
  return isRecordable(route.params.session) ? (
    <RecordedResult {...route.params} />
  ) : (
    <TooShortResult />
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.betweenCards },
  skip: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
