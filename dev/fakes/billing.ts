import type { Billing, Plan, PurchaseOutcome } from '../../services/billing';
import { createListeners } from './listeners';

const PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '$19.99' },
  { id: 'lifetime', displayPrice: '$49.99' },
];

export interface FakeBilling extends Billing {
  /** The account's status in the store. */
  isPro: boolean;
  /** With `timeout`, no request ever answers. */
  connection: 'online' | 'unreachable' | 'timeout';
  purchaseOutcome: PurchaseOutcome;
  /** Changes the status outside the app, as an approval or a lapse does. */
  changeStatus(isPro: boolean): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = createListeners();

  async function respond<Result>(getResult: () => Result): Promise<Result> {
    if (billing.connection === 'timeout') return new Promise(() => undefined);
    if (billing.connection === 'unreachable') throw new Error('The fake store is unreachable');
    return getResult();
  }

  const billing: FakeBilling = {
    isPro: false,
    connection: 'online',
    purchaseOutcome: 'purchased',
    changeStatus(isPro) {
      billing.isPro = isPro;
      listeners.emit();
    },
    getPlans: () => respond(() => PLANS),
    getStatus: () => respond(() => ({ isPro: billing.isPro })),
    restorePurchases: () => respond(() => undefined),
    buyPlan: () =>
      respond(() => {
        if (billing.purchaseOutcome === 'purchased') billing.isPro = true;
        return billing.purchaseOutcome;
      }),
    addStatusChangeListener: listeners.add,
  };
  return billing;
}
