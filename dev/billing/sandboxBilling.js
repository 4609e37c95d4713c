import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const SHOPPER_KEY = 'sandbox.shopper';

/** Plays the part of the device's store account. */
async function shopperId() {
  const id = (await AsyncStorage.getItem(SHOPPER_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(SHOPPER_KEY, id);
  return id;
}

/** The Billing interface, on the sandbox store of dev/server. */
export function createSandboxBilling(storeUrl) {
  async function call(path, options) {
    const response = await fetch(`${storeUrl}${path}`, options);
    if (!response.ok) throw new Error(`The sandbox store answered ${response.status}.`);
    return response.json();
  }

  const purchases = async (options) => call(`/shoppers/${await shopperId()}/purchases`, options);

  const getEntitlement = async () =>
    (await purchases()).find(({ status }) => !['expired', 'failed'].includes(status)) ?? null;

  return {
    getPlans: () => call('/plans'),
    async purchase(planId, { freeWeek = true } = {}) {
      const { checkout, receipt } = await purchases({
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ planId, freeWeek }),
      });
      if (checkout === 'decline') throw new Error('The sandbox store declined the payment.');
      return checkout === 'cancel' ? null : { receipt };
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
