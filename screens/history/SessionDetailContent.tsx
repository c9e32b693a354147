import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { JournalCard } from '../../components/history/JournalCard';
import { SessionFacts } from '../../components/history/SessionFacts';
import { SessionHeader } from '../../components/history/SessionHeader';
import { JournalForm } from '../../components/journal/JournalForm';
import { journalDraftSchema, type JournalDraft } from '../../domain/journal';
import { describeDeletion } from '../../domain/sessionLabels';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { deleteSession } from '../../stores/actions/deleteSession';
import { saveJournalEntry } from '../../stores/actions/saveJournalEntry';
import { showDialog } from '../../stores/dialogStore';
import type { SessionDetail } from '../../stores/historyQueries';
import { showNotice } from '../../stores/noticeStore';

interface SessionDetailContentProps extends SessionDetail {
  header: ReactNode;
}

export function SessionDetailContent({
  session,
  entry,
  header,
}: SessionDetailContentProps): ReactElement {
  const app = useAppContext();
  // Held here, so that a saved entry shows at once and not only after the next read.
  const [saved, setSaved] = useState<JournalDraft>({
    mood: entry?.mood ?? null,
    text: entry?.text ?? '',
  });
  /** `null` while the user is not editing. */
  const [draft, setDraft] = useState<JournalDraft | null>(null);
  const hasUnsavedChanges =
    draft !== null && (draft.mood !== saved.mood || draft.text !== saved.text);
  const leaveScreen = useUnsavedChangesGuard(hasUnsavedChanges);

  const [saveDraft, isSaving] = useExclusiveAction(async (submitted: JournalDraft) => {
    Keyboard.dismiss();
    if (!(await saveJournalEntry(app, session.id, submitted))) return;
    setSaved(submitted);
    setDraft((current) => (current === submitted ? null : current));
    showNotice(app, 'Journal entry saved.', 'success');
  });

  const [removeSession, isDeleting] = useExclusiveAction(async () => {
    if (!(await deleteSession(app, session.id))) return;
    showNotice(app, 'Session deleted.', 'success');
    leaveScreen();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog(app, {
      title: 'Delete this session?',
      message: describeDeletion(session, saved.mood !== null, app.services.health.storeName),
      confirmLabel: 'Delete',
      cancelLabel: 'Keep session',
      isDestructive: true,
    });
    if (isConfirmed) await removeSession();
  }

  const footer = draft && (
    <Button
      isBusy={isSaving}
      isDisabled={!journalDraftSchema.safeParse(draft).success}
      label="Save"
      onPress={() => saveDraft(draft)}
    />
  );

  return (
    <Screen footer={footer} header={header}>
      <SessionHeader session={session} />
      {draft === null && saved.mood !== null ? (
        <JournalCard mood={saved.mood} onEdit={() => setDraft(saved)} text={saved.text} />
      ) : (
        <JournalForm draft={draft ?? saved} onChange={setDraft} title="How did you feel?" />
      )}
      <SessionFacts session={session} />
      <Button
        icon={TrashIcon}
        isBusy={isDeleting}
        label="Delete session"
        onPress={confirmDeletion}
        variant="destructiveLink"
      />
    </Screen>
  );
}
