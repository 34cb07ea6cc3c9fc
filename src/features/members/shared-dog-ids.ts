import { z } from 'zod';

import type { Preference } from '@/core/sync';

/** The dogs of other owners that this phone has shown. Only ids, since a lost dog's data must leave the phone. */
export const SHARED_DOG_IDS: Preference<string[]> = {
  key: 'shared-dog-ids',
  schema: z.array(z.string()),
  defaultValue: [],
};
