import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, PurchaseResult } from '@/types/billing';

/** `owned` is a purchase that the store knows of and this phone does not, until it is restored. */
type Subscription = 'none' | 'owned' | 'active';

const KEY = 'sandbox-subscription';
let answer: PurchaseResult = 'purchased';

export function answerPurchasesWith(result: PurchaseResult): void {
  answer = result;
}

export function setSubscription(subscription: Subscription): Promise<void> {
  return AsyncStorage.setItem(KEY, subscription);
}

/** A store that charges nothing and remembers what it sold. */
export const sandboxBilling: Billing = {
  getOffers: async () => [
    { id: 'pro-year', period: 'year', price: '€29.99' },
    { id: 'pro-month', period: 'month', price: '€4.99' },
  ],
  async purchase() {
    if (answer === 'purchased') await setSubscription('active');
    return answer;
  },
  async restore() {
    const found = ((await AsyncStorage.getItem(KEY)) ?? 'none') !== 'none';
    if (found) await setSubscription('active');
    return found;
  },
  isPro: async () => (await AsyncStorage.getItem(KEY)) === 'active',
};
