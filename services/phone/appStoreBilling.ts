import { requireAppStoreBillingModule, type AppStorePurchaseResult } from '../../modules/billing';
import type { Billing, PurchaseOutcome } from '../billing';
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
  return {
    async getPlans() {
      const products = await store.getProducts(Object.values(PRODUCT_IDS));
      const plans = PLAN_IDS.flatMap((id) => {
        const product = products.find((candidate) => candidate.id === PRODUCT_IDS[id]);
        return product ? [{ id, displayPrice: product.displayPrice }] : [];
      });
      if (plans.length === 0) {
        throw new Error(`The App Store offers none of ${Object.values(PRODUCT_IDS).join(', ')}`);
      }
      return plans;
    },
    async buyPlan(planId) {
      return OUTCOME_BY_RESULT[await store.purchaseProduct(PRODUCT_IDS[planId])];
    },
    restorePurchases: () => store.syncPurchases(),
    async getStatus() {
      return { isPro: includesProProduct(await store.getEntitledProductIds()) };
    },
    addStatusChangeListener(listener) {
      const subscription = store.addListener('onPurchasesChange', () => listener());
      return () => subscription.remove();
    },
  };
}
