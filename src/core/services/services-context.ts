import { createRequiredContext } from '@/core/required-context';

import type { Services } from './services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
