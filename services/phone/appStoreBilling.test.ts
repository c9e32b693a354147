import { NativeModule } from 'expo';
import { requireAppStoreBillingModule } from '../../modules/billing';
import { createAppStoreBilling } from './appStoreBilling';

jest.mock('../../modules/billing');

function setUp() {
  const store = Object.assign(new NativeModule(), {
    getProducts: jest
      .fn()
      .mockResolvedValue([{ id: 'stillspring.pro.yearly', displayPrice: '$19' }]),
    purchaseProduct: jest.fn(),
    getEntitledProductIds: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn(),
  });
  requireAppStoreBillingModule.mockReturnValue(store);
  return { store, billing: createAppStoreBilling() };
}

test('lists the yearly plan first whatever order the store uses', async () => {
  const { store, billing } = setUp();
  store.getProducts.mockResolvedValue([
    { id: 'stillspring.pro.lifetime', displayPrice: '59,99 €' },
    { id: 'stillspring.pro.yearly', displayPrice: '19,99 €' },
  ]);
  expect(await billing.getPlans()).toEqual([
    { id: 'yearly', displayPrice: '19,99 €' },
    { id: 'lifetime', displayPrice: '59,99 €' },
  ]);
});

test('leaves out a plan that the store does not sell', async () => {
  const { store, billing } = setUp();
  store.getProducts.mockResolvedValue([{ id: 'stillspring.pro.lifetime', displayPrice: '$59' }]);
  expect(await billing.getPlans()).toEqual([{ id: 'lifetime', displayPrice: '$59' }]);
});

test('rejects when the store sells no plan', async () => {
  const { store, billing } = setUp();
  store.getProducts.mockResolvedValue([]);
  await expect(billing.getPlans()).rejects.toThrow('offers none of');
});

test('buys the product of the chosen plan', async () => {
  const { store, billing } = setUp();
  await billing.buyPlan('lifetime');
  expect(store.purchaseProduct).toHaveBeenCalledWith('stillspring.pro.lifetime');
});

test.each([
  ['verified', 'purchased'],
  ['unverified', 'refused'],
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
  ['failed', 'refused'],
])('reports a %s purchase as %s', async (result, expected) => {
  const { store, billing } = setUp();
  store.purchaseProduct.mockResolvedValue(result);
  expect(await billing.buyPlan('yearly')).toBe(expected);
});

test.each([
  [['stillspring.pro.yearly'], true],
  [['stillspring.pro.lifetime'], true],
  [['stillspring.other'], false],
  [[], false],
])('reads the entitlements %j as isPro %s', async (productIds, isPro) => {
  const { store, billing } = setUp();
  store.getEntitledProductIds.mockResolvedValue(productIds);
  expect(await billing.getStatus()).toEqual({ isPro });
});

test('rejects instead of reporting a lapse while the store is unreachable', async () => {
  const { store, billing } = setUp();
  store.getProducts.mockRejectedValue(new Error('networkError'));
  await expect(billing.getStatus()).rejects.toThrow('networkError');
});

test('reports a cached entitlement while the store is unreachable', async () => {
  const { store, billing } = setUp();
  store.getProducts.mockRejectedValue(new Error('networkError'));
  store.getEntitledProductIds.mockResolvedValue(['stillspring.pro.yearly']);
  expect(await billing.getStatus()).toEqual({ isPro: true });
});

test('reads the status without the sign-in prompt of a sync', async () => {
  const { store, billing } = setUp();
  await billing.getStatus();
  expect(store.syncPurchases).not.toHaveBeenCalled();
});

test('syncs with the store on restore', async () => {
  const { store, billing } = setUp();
  await billing.restorePurchases();
  expect(store.syncPurchases).toHaveBeenCalledTimes(1);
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
