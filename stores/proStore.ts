import type { Plan, PlanId, PurchaseOutcome } from '../services/billing';
import type { AppContext } from './appContext';
import { updateSettings } from './settingsStore';

const STORE_TIMEOUT_MS = 10_000;

export interface ProState {
  /** Setting it opens the Paywall. `onUnlock` continues to what the user tapped. */
  paywallRequest: { onUnlock?: () => void } | null;
  /** The number of the latest status request, so that a slow, older answer is ignored. */
  statusRequestNumber: number;
}

export const INITIAL_PRO_STATE: ProState = { paywallRequest: null, statusRequestNumber: 0 };

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unreachable';

function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function storeProStatus(app: AppContext, isPro: boolean): Promise<void> {
  return updateSettings(app, { isPro, proCheckedAt: app.services.clock.getNow() });
}

export function openPaywall(app: AppContext, onUnlock?: () => void): void {
  app.proStore.setState({ paywallRequest: { onUnlock } });
}

export function clearPaywallRequest(app: AppContext): void {
  app.proStore.setState({ paywallRequest: null });
}

/** Runs `action` at once, or after a purchase on the Paywall when it `isLocked`. */
export function runWhenUnlocked(app: AppContext, isLocked: boolean, action: () => void): void {
  if (isLocked) openPaywall(app, action);
  else action();
}

/** Resolves to the store's answer, or to `null` when there is none and the last status is kept. */
export async function refreshProStatus(app: AppContext): Promise<boolean | null> {
  const requestNumber = app.proStore.getState().statusRequestNumber + 1;
  app.proStore.setState({ statusRequestNumber: requestNumber });
  const status = await applyStoreTimeout(app.services.billing.getStatus()).catch(() => null);
  if (!status) return null;
  if (requestNumber === app.proStore.getState().statusRequestNumber)
    await storeProStatus(app, status.isPro);
  return status.isPro;
}

export function loadPlans(app: AppContext): Promise<Plan[]> {
  return applyStoreTimeout(app.services.billing.getPlans());
}

/** Has no timeout, because the user may stay on the store's purchase sheet for minutes. */
export async function buyPlan(
  app: AppContext,
  planId: PlanId,
): Promise<PurchaseOutcome | 'unreachable'> {
  const outcome = await app.services.billing.buyPlan(planId).catch(() => 'unreachable' as const);
  // A confirmed purchase unlocks Pro even if the status request that follows it fails.
  if (outcome === 'purchased') void storeProStatus(app, true);
  void refreshProStatus(app);
  return outcome;
}

export async function restorePurchases(app: AppContext): Promise<RestoreOutcome> {
  try {
    await app.services.billing.restorePurchases();
  } catch {
    return 'unreachable';
  }
  const isPro = await refreshProStatus(app);
  if (isPro === null) return 'unreachable';
  return isPro ? 'restored' : 'nothingToRestore';
}
