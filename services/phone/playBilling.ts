import {
  PLAY_PURCHASE_STATE,
  PLAY_RESPONSE_CODE,
  requirePlayBillingModule,
  type PlayOffer,
  type PlayProductType,
  type PlayPurchase,
} from '../../modules/billing';
import type { Billing, PlanId, PurchaseOutcome } from '../billing';
import { includesProProduct, PLAN_IDS, PRODUCT_IDS } from './billingProducts';

const PRODUCT_TYPES: Record<PlanId, PlayProductType> = { yearly: 'subs', lifetime: 'inapp' };

function isPaid(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PLAY_PURCHASE_STATE.purchased;
}

function getOutcome(purchases: PlayPurchase[]): PurchaseOutcome {
  if (purchases.some(isPaid)) return 'purchased';
  const isPending = purchases.some(
    ({ purchaseState }) => purchaseState === PLAY_PURCHASE_STATE.pending,
  );
  return isPending ? 'pending' : 'refused';
}

export function createPlayBilling(): Billing {
  const store = requirePlayBillingModule();

  /** The paywall shows one price a plan, so trials and discounts are not sold. */
  async function findBaseOffer(planId: PlanId): Promise<PlayOffer | undefined> {
    const offers = await store.getOffers(PRODUCT_IDS[planId], PRODUCT_TYPES[planId]);
    return offers.find((offer) => !offer.offerId);
  }

  async function getProPurchases(): Promise<PlayPurchase[]> {
    const purchases = await Promise.all([store.getPurchases('subs'), store.getPurchases('inapp')]);
    return purchases.flat().filter(({ productIds }) => includesProProduct(productIds));
  }

  /**
   * Google refunds a purchase that is not acknowledged within 3 days. A failure here does not
   * withhold Pro, and every `getStatus` tries again.
   */
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter((purchase) => isPaid(purchase) && !purchase.isAcknowledged)
        .map(({ purchaseToken }) => store.acknowledgePurchase(purchaseToken)),
    );
  }

  return {
    async getPlans() {
      const offers = await Promise.all(PLAN_IDS.map(findBaseOffer));
      const plans = PLAN_IDS.flatMap((id, index) => {
        const offer = offers[index];
        return offer ? [{ id, displayPrice: offer.formattedPrice }] : [];
      });
      if (plans.length === 0) {
        throw new Error(`Google Play offers none of ${Object.values(PRODUCT_IDS).join(', ')}`);
      }
      return plans;
    },
    async buyPlan(planId) {
      const offer = await findBaseOffer(planId);
      if (!offer) return 'refused';
      const result = await store.purchaseProduct(
        PRODUCT_IDS[planId],
        PRODUCT_TYPES[planId],
        offer.offerToken,
      );
      if (result.responseCode === PLAY_RESPONSE_CODE.userCanceled) return 'cancelled';
      const isAlreadyOwned = result.responseCode === PLAY_RESPONSE_CODE.itemAlreadyOwned;
      if (!isAlreadyOwned && result.responseCode !== PLAY_RESPONSE_CODE.ok) return 'refused';
      const purchases = isAlreadyOwned ? await getProPurchases() : result.purchases;
      await acknowledgePurchases(purchases);
      return getOutcome(purchases);
    },
    // Google Play has no restore call: a query returns the purchases of the signed-in account.
    async restorePurchases() {
      await acknowledgePurchases(await getProPurchases());
    },
    async getStatus() {
      const purchases = await getProPurchases();
      await acknowledgePurchases(purchases);
      return { isPro: purchases.some(isPaid) };
    },
    addStatusChangeListener(listener) {
      const subscription = store.addListener('onPurchasesChange', () => listener());
      return () => subscription.remove();
    },
  };
}
