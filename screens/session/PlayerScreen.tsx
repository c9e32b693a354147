import { useState, type ReactElement } from 'react';
import { BreathPlayer } from '../../components/player/BreathPlayer';
import { ScenePlayer } from '../../components/player/ScenePlayer';
import { SoundsSheet } from '../../components/sounds/SoundsSheet';
import { getWholeMinutes } from '../../domain/session';
import { getElapsedSec } from '../../domain/sessionPlan';
import { formatCount } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useSessionStore } from '../../hooks/useStores';
import { showDialog } from '../../stores/dialogStore';
import { endSession } from '../../stores/session/sessionActions';

export function PlayerScreen(): ReactElement | null {
  const app = useAppContext();
  const plan = useSessionStore(({ activeSession }) => activeSession?.plan);
  // After an interruption the sheet stays silent, so that it never plays over a phone call.
  const isPausedByUser = useSessionStore(
    ({ status, pauseReason }) => status === 'paused' && pauseReason === 'user',
  );
  const [isSoundsSheetOpen, setIsSoundsSheetOpen] = useState(false);

  async function confirmEnd(): Promise<void> {
    if (!plan) return;
    const minutes = getWholeMinutes(getElapsedSec(plan, app.sessionStore.getState().positionSec));
    const isConfirmed = await showDialog(app, {
      title: 'End this session?',
      message:
        minutes > 0
          ? `Your ${formatCount(minutes, 'minute')} will be saved.`
          : 'Sessions under a minute aren’t saved to your History.',
      confirmLabel: 'End session',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) await endSession(app);
  }
  useBackButton(confirmEnd, !isSoundsSheetOpen);

  if (!plan) return null;
  const actions = { onEnd: confirmEnd, onOpenSounds: () => setIsSoundsSheetOpen(true) };
  return (
    <>
      {plan.kind === 'breath' ? (
        <BreathPlayer plan={plan} {...actions} />
      ) : (
        <ScenePlayer plan={plan} {...actions} />
      )}
      {isSoundsSheetOpen && (
        <SoundsSheet isPreviewOn={isPausedByUser} onClose={() => setIsSoundsSheetOpen(false)} />
      )}
    </>
  );
}
