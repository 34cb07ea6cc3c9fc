import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { BillingError, useServices } from '@/core/services';
import { usePreference, type Preference } from '@/core/sync';

const SUPPORTER_PRODUCT_ID = 'supporter';
const BILLING_TIMEOUT_MS = 15_000;
const BILLING_QUERY_KEY = ['billing'];

const ENTITLEMENTS: Preference<string[]> = {
  key: 'entitlements',
  schema: z.array(z.string()),
  defaultValue: [],
};

export type BillingStatus = 'ok' | 'slow' | BillingError['reason'];

export interface PlanState {
  /** The last known plan, shown without waiting for the store. */
  plan: 'free' | 'supporter';
  /** The outcome of the latest call to the store; undefined until the first one ends. */
  status: BillingStatus | undefined;
  pendingAction: BillingAction | null;
  runAction: (action: BillingAction) => Promise<BillingStatus>;
}

type BillingAction = 'purchase' | 'restore';

/** Resolves to null after the timeout. */
function limitDuration(request: Promise<string[]>): Promise<string[] | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), BILLING_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function usePlan(): PlanState {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const [entitlements, setEntitlements] = usePreference(ENTITLEMENTS);

  /** A slow store keeps the last known entitlements; one that is unreachable or declines gives the free plan. */
  async function storeEntitlements(request: Promise<string[] | null>): Promise<BillingStatus> {
    try {
      const newEntitlements = await request;
      if (newEntitlements === null) {
        return 'slow';
      }
      await setEntitlements(newEntitlements);
      return 'ok';
    } catch (error) {
      await setEntitlements([]);
      return error instanceof BillingError ? error.reason : 'unavailable';
    }
  }

  const query = useQuery({
    queryKey: BILLING_QUERY_KEY,
    queryFn: () => storeEntitlements(limitDuration(billing.getEntitlements())),
  });
  const mutation = useMutation({
    // A purchase has no timeout, because it waits for the user in the store's own sheet.
    mutationFn: (action: BillingAction) =>
      storeEntitlements(
        action === 'purchase' ? billing.purchase(SUPPORTER_PRODUCT_ID) : limitDuration(billing.restore()),
      ),
    onSuccess: (status) => queryClient.setQueryData(BILLING_QUERY_KEY, status),
  });

  return {
    plan: entitlements.includes(SUPPORTER_PRODUCT_ID) ? 'supporter' : 'free',
    status: query.data,
    pendingAction: mutation.isPending ? mutation.variables : null,
    runAction: mutation.mutateAsync,
  };
}
