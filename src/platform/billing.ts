import { BillingError, type Billing } from '@/core/services';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The app links no store billing library, so every user is on the free plan. */
export const billing: Billing = {
  getEntitlements: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
