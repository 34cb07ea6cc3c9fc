import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { showErrorToast } from '@/features/auth';
import { requestConfirmation, showToast, type ConfirmOptions } from '@/ui';

interface RemovalOptions {
  confirmation: ConfirmOptions;
  sendRequest: () => Promise<unknown>;
  /** The list that shows the removed item. */
  queryKey: QueryKey;
  successMessage: string;
}

export function useConfirmedRemoval(options: RemovalOptions): {
  isRemoving: boolean;
  startRemoval: () => void;
} {
  const queryClient = useQueryClient();
  const removal = useMutation({
    mutationFn: options.sendRequest,
    onSuccess: () => showToast({ message: options.successMessage }),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: options.queryKey }),
  });
  return {
    isRemoving: removal.isPending,
    startRemoval() {
      void requestConfirmation({ ...options.confirmation, isDestructive: true }).then(
        (isConfirmed) => isConfirmed && removal.mutate(),
      );
    },
  };
}
