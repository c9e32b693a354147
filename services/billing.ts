import type { Unsubscribe } from './subscription';

export type PlanId = 'yearly' | 'lifetime';

export interface Plan {
  id: PlanId;
  /** Formatted by the store in the account's currency. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

export interface ProStatus {
  isPro: boolean;
}

/** The app's only network path. A failed query rejects; it never resolves as "not Pro". */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buyPlan(planId: PlanId): Promise<PurchaseOutcome>;
  /** Asks the store to resend the account's purchases; `getStatus` then reflects them. */
  restorePurchases(): Promise<void>;
  getStatus(): Promise<ProStatus>;
  /** Reports a change made outside `buyPlan`, such as the approval of a pending purchase. */
  addStatusChangeListener(listener: () => void): Unsubscribe;
}
