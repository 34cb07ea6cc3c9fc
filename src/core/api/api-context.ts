import { createRequiredContext } from '@/core/required-context';

import type { ApiClient } from './api-client';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
