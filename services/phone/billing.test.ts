import { Platform } from 'react-native';
import { requireAppStoreBillingModule, requirePlayBillingModule } from '../../modules/billing';
import { createBilling } from './billing';

jest.mock('../../modules/billing');

test("requires only the platform's own store module", () => {
  createBilling();
  const callCounts = {
    ios: requireAppStoreBillingModule.mock.calls.length,
    android: requirePlayBillingModule.mock.calls.length,
  };
  expect(callCounts).toEqual({ ios: 0, android: 0, [Platform.OS]: 1 });
});
