import type { ReactElement } from 'react';
import type { OverlayColors } from '../../constants/scenes';
import {
  getElapsedSec,
  getLeadInSec,
  getRemainingSec,
  type GuidedPlan,
  type TimerPlan,
} from '../../domain/sessionPlan';
import { formatDuration } from '../../domain/text';
import { getSecondsToNextBell } from '../../domain/timeline';
import { useSessionStore } from '../../hooks/useStores';
import { isSessionPaused, type SessionState } from '../../stores/session/sessionStore';
import { AppText } from '../common/AppText';

function getStatusText(plan: TimerPlan | GuidedPlan, state: SessionState): string {
  if (isSessionPaused(state)) return 'Paused';
  const leadInRemainingSec = getLeadInSec(plan) - state.positionSec;
  if (leadInRemainingSec > 0) return `Starting in ${Math.ceil(leadInRemainingSec)}`;
  if (plan.kind === 'guided') return 'remaining';
  const nextBellSec = getSecondsToNextBell(plan, getElapsedSec(plan, state.positionSec));
  return nextBellSec === null ? plan.title : `Next bell in ${formatDuration(nextBellSec)}`;
}

interface CountdownProps {
  plan: TimerPlan | GuidedPlan;
  overlay: OverlayColors;
  isCompact: boolean;
}

/** The text inside the ring. It alone renders again as the session advances. */
export function Countdown({ plan, overlay, isCompact }: CountdownProps): ReactElement {
  const remainingText = useSessionStore(({ positionSec }) =>
    formatDuration(getRemainingSec(plan, positionSec)),
  );
  const statusText = useSessionStore((state) => getStatusText(plan, state));
  return (
    <>
      <AppText
        accessibilityLabel={`${remainingText} remaining`}
        accessibilityRole="timer"
        allowFontScaling={false}
        style={{ color: overlay.text }}
        testID="player.remainingTime"
        variant={isCompact ? 'number' : 'countdown'}
      >
        {remainingText}
      </AppText>
      <AppText
        maxFontSizeMultiplier={1.3}
        style={{ color: overlay.textSecondary }}
        variant={isCompact ? 'caption' : 'small'}
      >
        {statusText}
      </AppText>
    </>
  );
}
