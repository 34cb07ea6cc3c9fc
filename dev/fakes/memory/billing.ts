import { BillingError, type Billing } from '@/core/services';

import type { FakeDevice } from '../device';

const SLOW_RESPONSE_MS = 60_000;

export function createFakeBilling(device: FakeDevice): Billing {
  async function getEntitlements(): Promise<string[]> {
    const { billingMode } = device.state;
    if (billingMode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (billingMode === 'unreachable' || billingMode === 'declined') {
      throw new BillingError(billingMode === 'declined' ? 'declined' : 'unavailable');
    }
    return device.state.entitlements;
  }

  async function purchase(productId: string): Promise<string[]> {
    const entitlements = [...new Set([...(await getEntitlements()), productId])];
    device.configure({ entitlements });
    return entitlements;
  }

  return { getEntitlements, purchase, restore: getEntitlements };
}
