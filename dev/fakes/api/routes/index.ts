import type { FakeRoute } from '../route';

import { accountRoutes } from './account';
import { challengeRoutes } from './challenges';
import { clinicRoutes } from './clinics';
import { collectionRoutes } from './collections';
import { documentRoutes } from './documents';
import { dogRoutes } from './dogs';
import { memberRoutes } from './members';
import { scheduleRoutes } from './schedule';
import { syncRoutes } from './sync';
import { taskRoutes } from './tasks';

/** The first match handles a request, so the generic `collectionRoutes` come last. */
export const ROUTES: FakeRoute[] = [
  ...accountRoutes,
  ...challengeRoutes,
  ...documentRoutes,
  ...clinicRoutes,
  ...dogRoutes,
  ...memberRoutes,
  ...scheduleRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...collectionRoutes,
];
