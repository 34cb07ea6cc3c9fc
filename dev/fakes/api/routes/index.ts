import type { FakeRoute } from '../route';

import { collectionRoutes } from './collections';
import { dogRoutes } from './dogs';
import { syncRoutes } from './sync';
import { taskRoutes } from './tasks';

/** The first match handles a request, so the generic `collectionRoutes` come last. */
// prettier-ignore
export const ROUTES: FakeRoute[] = [
  ...dogRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...collectionRoutes,
];
