import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { STORE_MESSAGES } from '../../constants/storeMessages';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { usePlans } from '../../hooks/usePlans';
import { useColors } from '../../hooks/useTheme';
import type { Plan, PlanId } from '../../services/billing';
import { buyPlan, restorePurchases } from '../../stores/proStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InlineNotice } from '../common/InlineNotice';
import { PlanPicker } from './PlanPicker';

function describeTerms({ id, displayPrice }: Plan): string {
  return id === 'yearly'
    ? `Renews at ${displayPrice} a year until you cancel in your store account, at least a day before it renews.`
    : `One payment of ${displayPrice}. No subscription.`;
}

/** The plans with their buy and restore buttons, in every state that the store can be in. */
export function PurchaseForm(): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const colors = useColors();
  const [plansState, reloadPlans] = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>('yearly');
  const [message, setMessage] = useState<string>();
  const plans = plansState.status === 'loaded' ? plansState.plans : [];
  const selectedPlan = plans.find((plan) => plan.id === chosenPlanId) ?? plans[0];

  async function showOutcome(request: Promise<keyof typeof STORE_MESSAGES>): Promise<void> {
    setMessage(undefined);
    setMessage(STORE_MESSAGES[await request]);
  }
  const [handleBuy, isBuying] = useExclusiveAction((planId: PlanId) =>
    showOutcome(buyPlan(app, planId)),
  );
  const [handleRestore, isRestoring] = useExclusiveAction(() => showOutcome(restorePurchases(app)));

  return (
    <>
      {plansState.status === 'loading' && (
        <Card style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.accentIcon} />
          <AppText color="textSecondary" variant="small">
            Loading prices…
          </AppText>
        </Card>
      )}
      {plansState.status === 'unreachable' && (
        <InlineNotice
          action={{ label: 'Try again', onPress: reloadPlans }}
          message={STORE_MESSAGES.unreachable}
        />
      )}
      {selectedPlan && (
        <PlanPicker onSelect={setChosenPlanId} plans={plans} selectedPlanId={selectedPlan.id} />
      )}
      {message !== undefined && <InlineNotice message={message} />}
      <Button
        isBusy={isBuying}
        isDisabled={!selectedPlan || isRestoring}
        label="Get Pro"
        onPress={() => selectedPlan && handleBuy(selectedPlan.id)}
      />
      {selectedPlan && (
        <AppText color="textSecondary" isCentered variant="caption">
          {describeTerms(selectedPlan)}
        </AppText>
      )}
      <View style={styles.links}>
        <Button
          isBusy={isRestoring}
          isDisabled={isBuying}
          label="Restore purchases"
          onPress={handleRestore}
          style={styles.link}
          variant="link"
        />
        <Button
          label="Terms and privacy"
          onPress={() => navigation.navigate('About')}
          style={styles.link}
          variant="link"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: 6, justifyContent: 'center', minHeight: 87 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -8 },
  link: { paddingHorizontal: 12 },
});
