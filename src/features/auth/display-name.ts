import { z } from 'zod';

import { useApi } from '@/core/api';
import { useSessionActions } from '@/core/auth';
import { createRequiredTextSchema } from '@/core/format';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z.object({ displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH) });

export function useSaveDisplayName(): (values: z.output<typeof displayNameSchema>) => Promise<void> {
  const api = useApi();
  const { updateUser } = useSessionActions();
  return async ({ displayName }) =>
    updateUser(await api.patch('/me', { body: { display_name: displayName } }));
}
