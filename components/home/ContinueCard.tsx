import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_FREE_MEDITATION } from '../../constants/guidedCatalog';
import { ROUND_BUTTON_STYLE, RADIUS } from '../../constants/layout';
import { createGuidedPlan } from '../../domain/planFactories';
import { getPlanDurationSec, getPlanRefId } from '../../domain/sessionPlan';
import { formatLength } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsPro, usePracticeStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { isPlanLocked, startSession } from '../../stores/session/sessionActions';
import { AppText } from '../common/AppText';
import { appendLockLabel, ProBadge } from '../common/ProBadge';
import { Touchable } from '../common/Touchable';
import { SessionCover } from '../session/SessionCover';

/** Starts the last session's settings again, or suggests a first meditation. */
export function ContinueCard(): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const lastPlan = usePracticeStore((practice) => practice.lastPlan);
  const plan = lastPlan ?? createGuidedPlan(FIRST_FREE_MEDITATION);
  const isLocked = isPlanLocked(plan, useIsPro());
  const label = lastPlan ? 'Continue' : 'Start here';
  const description = `${plan.title} · ${formatLength(getPlanDurationSec(plan))}`;

  return (
    <Touchable
      accessibilityLabel={appendLockLabel(`${label}: ${description}`, isLocked)}
      onPress={() => void startSession(app, plan)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <SessionCover session={{ kind: plan.kind, refId: getPlanRefId(plan), plan }} size={52} />
      <View style={styles.texts}>
        <AppText color="textSecondary" variant="caption">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{description}</AppText>
      </View>
      {isLocked ? (
        <ProBadge />
      ) : (
        <View style={[ROUND_BUTTON_STYLE, { backgroundColor: colors.accent }]}>
          <PlayIcon color={colors.onAccent} size={18} weight="fill" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: 12,
    padding: 10,
    paddingRight: 14,
  },
  texts: { flex: 1 },
});
