import type { RequestBody } from '@/core/api';
import { DAY_MS } from '@/core/format';
import { pruneRecords } from '@/core/sync/history-window';
import type { SyncResponse } from '@/core/sync/records';

import type { FakeResponse, FakeRoute, RouteRequest } from '../route';

const WINDOW_MS = 45 * DAY_MS;

function respondWithSnapshots({ api, body }: RouteRequest): FakeResponse {
  const { acknowledged_notification_ids: acknowledgedIds = [] } = body as RequestBody<'post', '/sync'>;
  api.notifications = api.notifications.filter(({ id }) => !acknowledgedIds.includes(id));
  const windowStart = new Date(Date.now() - WINDOW_MS).toISOString();
  const dogs = api.records.list('dogs').map(({ id }) => ({
    id,
    cursor: 'snapshot',
    is_snapshot: true,
    records: Object.fromEntries(
      api.records
        .listCollections()
        .map((collection) => [
          collection,
          pruneRecords(collection, api.records.list(collection, id), windowStart),
        ]),
    ),
    deleted_ids: {},
  }));
  const data: SyncResponse = { dogs, notifications: api.notifications, window_start: windowStart };
  return { status: 200, data };
}

export const syncRoutes: FakeRoute[] = [{ method: 'post', pattern: '/sync', handle: respondWithSnapshots }];
