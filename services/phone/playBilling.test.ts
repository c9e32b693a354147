import { NativeModule } from 'expo';
import { requirePlayBillingModule } from '../../modules/billing';
import { createPlayBilling } from './playBilling';

jest.mock('../../modules/billing');

// The values of BillingResponseCode and PurchaseState, as Play Billing documents them.
const OK = 0;
const USER_CANCELED = 1;
const BILLING_UNAVAILABLE = 3;
const ITEM_ALREADY_OWNED = 7;
const PURCHASED = 1;
const PENDING = 2;

const OFFERS = {
  subs: [
    { offerId: 'discount', offerToken: 'discount-token', formattedPrice: '$9.99' },
    { offerId: null, offerToken: 'base-token', formattedPrice: '$19.99' },
  ],
  inapp: [{ offerId: null, offerToken: null, formattedPrice: '$59.99' }],
};

function createPurchase(overrides = {}) {
  return {
    productIds: ['stillspring.pro.yearly'],
    purchaseToken: 'purchase-token',
    purchaseState: PURCHASED,
    isAcknowledged: false,
    ...overrides,
  };
}

function setUp({ subs = [], inapp = [], responseCode = OK, newPurchases = [] } = {}) {
  const store = Object.assign(new NativeModule(), {
    getOffers: jest.fn(async (_productId, productType) => OFFERS[productType]),
    getPurchases: jest.fn(async (productType) => ({ subs, inapp })[productType]),
    purchaseProduct: jest.fn(async () => ({ responseCode, purchases: newPurchases })),
    acknowledgePurchase: jest.fn(async () => undefined),
  });
  requirePlayBillingModule.mockReturnValue(store);
  return { store, billing: createPlayBilling() };
}

describe('getPlans', () => {
  test('prices each plan by its base offer', async () => {
    expect(await setUp().billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '$19.99' },
      { id: 'lifetime', displayPrice: '$59.99' },
    ]);
  });

  test('rejects when the store sells no plan', async () => {
    const { store, billing } = setUp();
    store.getOffers.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow('offers none of');
  });
});

describe('buyPlan', () => {
  test.each([
    ['yearly', ['stillspring.pro.yearly', 'subs', 'base-token']],
    ['lifetime', ['stillspring.pro.lifetime', 'inapp', null]],
  ])('buys the base offer of the %s plan', async (planId, expectedArguments) => {
    const { store, billing } = setUp();
    await billing.buyPlan(planId);
    expect(store.purchaseProduct).toHaveBeenCalledWith(...expectedArguments);
  });

  test.each([
    ['a paid purchase', { newPurchases: [createPurchase()] }, 'purchased'],
    ['a pending one', { newPurchases: [createPurchase({ purchaseState: PENDING })] }, 'pending'],
    ['a closed sheet', { responseCode: USER_CANCELED }, 'cancelled'],
    ['a declined payment', { responseCode: BILLING_UNAVAILABLE }, 'refused'],
    ['an owned plan', { responseCode: ITEM_ALREADY_OWNED, subs: [createPurchase()] }, 'purchased'],
    ['an owned plan that no query finds', { responseCode: ITEM_ALREADY_OWNED }, 'refused'],
  ])('reports %s', async (_description, options, expected) => {
    expect(await setUp(options).billing.buyPlan('yearly')).toBe(expected);
  });

  test('refuses a plan that the store does not sell', async () => {
    const { store, billing } = setUp();
    store.getOffers.mockResolvedValue([]);
    expect(await billing.buyPlan('yearly')).toBe('refused');
  });

  test('acknowledges a paid purchase', async () => {
    const { store, billing } = setUp({ newPurchases: [createPurchase()] });
    await billing.buyPlan('yearly');
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });
});

describe('getStatus', () => {
  test.each([
    ['a subscription', { subs: [createPurchase()] }, true],
    ['the unlock', { inapp: [createPurchase({ productIds: ['stillspring.pro.lifetime'] })] }, true],
    ['a pending purchase', { subs: [createPurchase({ purchaseState: PENDING })] }, false],
    ['another product', { inapp: [createPurchase({ productIds: ['stillspring.other'] })] }, false],
    ['no purchase', {}, false],
  ])('reads %s', async (_description, options, isPro) => {
    expect(await setUp(options).billing.getStatus()).toEqual({ isPro });
  });

  test('rejects when one of the two queries fails', async () => {
    const { store, billing } = setUp();
    store.getPurchases.mockRejectedValueOnce(new Error('responseCode 2'));
    await expect(billing.getStatus()).rejects.toThrow('responseCode 2');
  });

  test('acknowledges only paid purchases that are not acknowledged yet', async () => {
    const { store, billing } = setUp({
      subs: [
        createPurchase({ purchaseToken: 'new' }),
        createPurchase({ purchaseToken: 'acknowledged', isAcknowledged: true }),
        createPurchase({ purchaseToken: 'pending', purchaseState: PENDING }),
      ],
    });
    await billing.getStatus();
    expect(store.acknowledgePurchase.mock.calls).toEqual([['new']]);
  });

  test('grants Pro when the acknowledgement fails', async () => {
    const { store, billing } = setUp({ subs: [createPurchase()] });
    store.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));
    expect(await billing.getStatus()).toEqual({ isPro: true });
  });
});

test('a restore rejects when the store cannot be reached', async () => {
  const { store, billing } = setUp();
  store.getPurchases.mockRejectedValue(new Error('responseCode 2'));
  await expect(billing.restorePurchases()).rejects.toThrow('responseCode 2');
});

test('reports changed purchases until the listener is removed', () => {
  const { store, billing } = setUp();
  const listener = jest.fn();
  const unsubscribe = billing.addStatusChangeListener(listener);
  store.emit('onPurchasesChange');
  unsubscribe();
  store.emit('onPurchasesChange');
  expect(listener).toHaveBeenCalledTimes(1);
});
