import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBreathStateAtPosition, PHASE_INSTRUCTIONS } from '../../domain/breathing';
import { getLeadInSec, getRemainingSec, type BreathPlan } from '../../domain/sessionPlan';
import { formatDuration } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSessionStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { getPauseMessage } from './pauseMessages';

function getInstruction(plan: BreathPlan, positionSec: number): string {
  const breath = getBreathStateAtPosition(plan, positionSec);
  if (breath) return PHASE_INSTRUCTIONS[breath.phase];
  return positionSec < getLeadInSec(plan) ? 'Get ready' : 'Rest';
}

function getSecondsLeft(plan: BreathPlan, positionSec: number): number {
  const breath = getBreathStateAtPosition(plan, positionSec);
  return Math.max(0, Math.ceil(breath?.phaseRemainingSec ?? getLeadInSec(plan) - positionSec));
}

function getCycleNumber(plan: BreathPlan, positionSec: number): number {
  return (
    getBreathStateAtPosition(plan, Math.max(positionSec, getLeadInSec(plan)))?.cycleNumber ??
    plan.cycleCount
  );
}

/** Subscribes for its text alone, so that a tick does not render the styled `AppText` around it. */
function PositionText({ getText }: { getText(positionSec: number): string | number }): ReactNode {
  return useSessionStore(({ positionSec }) => getText(positionSec));
}

export function BreathProgressText({ plan }: { plan: BreathPlan }): ReactElement {
  return (
    <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.4} variant="small">
      Cycle <PositionText getText={(positionSec) => getCycleNumber(plan, positionSec)} /> of{' '}
      {plan.cycleCount} ·{' '}
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        testID="player.remainingTime"
        variant="small"
      >
        <PositionText
          getText={(positionSec) => formatDuration(getRemainingSec(plan, positionSec))}
        />
      </AppText>{' '}
      left
    </AppText>
  );
}

export function BreathInstruction({ plan }: { plan: BreathPlan }): ReactElement {
  const pauseMessage = useSessionStore(getPauseMessage);
  useAnnouncement(pauseMessage);
  return (
    <View style={styles.instruction}>
      <AppText isCentered testID="player.phase" variant="display">
        {pauseMessage ? (
          'Paused'
        ) : (
          <PositionText getText={(positionSec) => getInstruction(plan, positionSec)} />
        )}
      </AppText>
      {pauseMessage ? (
        <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.4} variant="small">
          {pauseMessage}
        </AppText>
      ) : (
        <AppText color="accentText" isCentered variant="numberLarge">
          <PositionText getText={(positionSec) => getSecondsLeft(plan, positionSec)} />
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { minHeight: 102 },
});
