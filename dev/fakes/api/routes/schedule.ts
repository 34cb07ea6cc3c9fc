import type { Schemas } from '@/core/api';
import { buildExtraDoseTask } from '@/features/medications/extra-dose';

import { createErrorResponse, type FakeResponse, type FakeRoute, type RouteRequest } from '../route';
import { buildRoutine } from '../schedule-builders';

/** Generates no tasks: that is the server's rule. */
function createRoutine({ api, body }: RouteRequest): FakeResponse {
  const routine = buildRoutine({ ...body, next_due_on: body.starts_on as string });
  api.records.put({ routines: [routine] });
  return { status: 201, data: routine };
}

function recordExtraDose({ api, body, getParam }: RouteRequest): FakeResponse {
  const medication = api.records.find('medications', getParam('id'));
  if (!medication) {
    return createErrorResponse(404, 'not_found');
  }
  const { id, done_at, dose = null } = body as Schemas['CompleteRequest'];
  const task = buildExtraDoseTask(medication, { id, user_id: api.user.id, state: 'done', done_at, dose });
  api.records.put({ tasks: [task] });
  return { status: 201, data: task };
}

export const scheduleRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/dogs/{dog_id}/routines', handle: createRoutine },
  { method: 'post', pattern: '/dogs/{dog_id}/medications/{id}/doses', handle: recordExtraDose },
];
