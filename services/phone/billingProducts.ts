import type { PlanId } from '../billing';

export const PLAN_IDS: PlanId[] = ['yearly', 'lifetime'];

/** The same ids in App Store Connect and the Play Console; see docs/release.md. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'stillspring.pro.yearly',
  lifetime: 'stillspring.pro.lifetime',
};

export function includesProProduct(productIds: string[]): boolean {
  return PLAN_IDS.some((planId) => productIds.includes(PRODUCT_IDS[planId]));
}
