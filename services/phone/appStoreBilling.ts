import { requireAppStoreBillingModule, type AppStorePurchaseResult } from '../../modules/billing';
import type { Billing, Plan, PurchaseOutcome } from '../billing';
import { includesProProduct, PLAN_IDS, PRODUCT_IDS } from './billingProducts';

const OUTCOME_BY_RESULT: Record<AppStorePurchaseResult, PurchaseOutcome> = {
  verified: 'purchased',
  unverified: 'refused',
  pending: 'pending',
  cancelled: 'cancelled',
  failed: 'refused',
};

export function createAppStoreBilling(): Billing {
  const store = requireAppStoreBillingModule();

  async function getPlans(): Promise<Plan[]> {
    const products = await store.getProducts(Object.values(PRODUCT_IDS));
    const plans = PLAN_IDS.flatMap((id) => {
      const product = products.find((candidate) => candidate.id === PRODUCT_IDS[id]);
      return product ? [{ id, displayPrice: product.displayPrice }] : [];
    });
    if (plans.length === 0) {
      throw new Error(`The App Store offers none of ${Object.values(PRODUCT_IDS).join(', ')}`);
    }
    return plans;
  }

  return {
    getPlans,
    async buyPlan(planId) {
      return OUTCOME_BY_RESULT[await store.purchaseProduct(PRODUCT_IDS[planId])];
    },
    restorePurchases: () => store.syncPurchases(),
    async getStatus() {
      const isPro = includesProProduct(await store.getEntitledProductIds());
      // StoreKit reads entitlements from its cache, which cannot hold a renewal that happened while
      // the device was offline. `getPlans` rejects offline, so the last status is kept.
      if (!isPro) await getPlans();
      return { isPro };
    },
    addStatusChangeListener(listener) {
      const subscription = store.addListener('onPurchasesChange', () => listener());
      return () => subscription.remove();
    },
  };
}
