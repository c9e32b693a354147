import type { ReactElement } from 'react';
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

export function BreathProgressText({ plan }: { plan: BreathPlan }): ReactElement {
  const cycleNumber = useSessionStore(({ positionSec }) => getCycleNumber(plan, positionSec));
  const remainingText = useSessionStore(({ positionSec }) =>
    formatDuration(getRemainingSec(plan, positionSec)),
  );
  return (
    <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.4} variant="small">
      Cycle {cycleNumber} of {plan.cycleCount} ·{' '}
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        testID="player.remainingTime"
        variant="small"
      >
        {remainingText}
      </AppText>{' '}
      left
    </AppText>
  );
}

export function BreathInstruction({ plan }: { plan: BreathPlan }): ReactElement {
  const instruction = useSessionStore(({ positionSec }) => getInstruction(plan, positionSec));
  const secondsLeft = useSessionStore(({ positionSec }) => getSecondsLeft(plan, positionSec));
  const pauseMessage = useSessionStore(getPauseMessage);
  useAnnouncement(pauseMessage);
  return (
    <View style={styles.instruction}>
      <AppText isCentered testID="player.phase" variant="display">
        {pauseMessage ? 'Paused' : instruction}
      </AppText>
      {pauseMessage ? (
        <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.4} variant="small">
          {pauseMessage}
        </AppText>
      ) : (
        <AppText color="accentText" isCentered variant="numberLarge">
          {secondsLeft}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { minHeight: 102 },
});
