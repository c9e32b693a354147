import { Platform } from 'react-native';
import type { Billing } from '../billing';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

export function createBilling(): Billing {
  return Platform.OS === 'ios' ? createAppStoreBilling() : createPlayBilling();
}
