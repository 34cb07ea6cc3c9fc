import type { Schemas } from '@/core/api';
import { combineDateAndTime } from '@/core/format';
import { buildMealCompletion } from '@/features/meals/meals';
import { summarizeCompletions, type Completion } from '@/features/tasks/completions';

import { buildFeeding, buildTask } from '../builders';
import type { FakeApi } from '../fake-api';
import { createErrorResponse, type FakeResponse, type FakeRoute, type RouteRequest } from '../route';

function editCompletions(
  api: FakeApi,
  taskId: string | null,
  edit: (completions: Completion[]) => Completion[],
): void {
  const task = api.records.find('tasks', taskId ?? '');
  if (task) {
    const completions = edit(task.completions);
    api.records.update('tasks', task.id, { completions, ...summarizeCompletions(completions) });
  }
}

function addCompletion({ api, body, getParam }: RouteRequest, state: Completion['state']): FakeResponse {
  const { id, done_at, dose = null, is_repeat } = body as Schemas['CompleteRequest'];
  editCompletions(api, getParam('id'), (completions) => [
    ...completions,
    { id, user_id: api.user.id, state, done_at, dose },
  ]);
  const task = api.records.find('tasks', getParam('id'));
  return is_repeat || task?.done_at === done_at
    ? { status: 200, data: task }
    : createErrorResponse(409, 'task_already_done', { done_by_id: task?.done_by_id });
}

function reopenTask({ api, body, getParam }: RouteRequest): FakeResponse {
  const { completion_ids: ids } = body as Schemas['ReopenRequest'];
  editCompletions(api, getParam('id'), (completions) => completions.filter(({ id }) => !ids.includes(id)));
  return { status: 200, data: api.records.find('tasks', getParam('id')) };
}

function createTask({ api, body, getParam }: RouteRequest): FakeResponse {
  const { due_at, due_on = '', ...fields } = body as Schemas['TaskRequest'];
  const due = due_at
    ? { due_at }
    : { due_at: combineDateAndTime(due_on, '00:00').toISOString(), due_time: null };
  const task = buildTask({ ...fields, ...due, dog_id: getParam('dog_id'), origin: 'manual' });
  api.records.put({ tasks: [task] });
  return { status: 201, data: task };
}

function createFeeding({ api, body }: RouteRequest): FakeResponse {
  const feeding = buildFeeding(body);
  api.records.put({ feedings: [feeding] });
  editCompletions(api, feeding.task_id, (completions) => [...completions, buildMealCompletion(feeding)]);
  return { status: 201, data: feeding };
}

function deleteLogEntry(
  { api, getParam }: RouteRequest,
  collection: 'feedings' | 'activities',
): FakeResponse {
  const entryId = getParam('id');
  const task = api.records
    .list('tasks')
    .find(({ completions }) => completions.some(({ id }) => id === entryId));
  editCompletions(api, task?.id ?? null, (completions) => completions.filter(({ id }) => id !== entryId));
  api.records.remove(collection, entryId);
  return { status: 204 };
}

export const taskRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/dogs/{dog_id}/tasks', handle: createTask },
  {
    method: 'post',
    pattern: '/dogs/{dog_id}/tasks/{id}/complete',
    handle: (request) => addCompletion(request, 'done'),
  },
  {
    method: 'post',
    pattern: '/dogs/{dog_id}/tasks/{id}/skip',
    handle: (request) => addCompletion(request, 'skipped'),
  },
  { method: 'post', pattern: '/dogs/{dog_id}/tasks/{id}/reopen', handle: reopenTask },
  { method: 'post', pattern: '/dogs/{dog_id}/feedings', handle: createFeeding },
  {
    method: 'delete',
    pattern: '/dogs/{dog_id}/feedings/{id}',
    handle: (request) => deleteLogEntry(request, 'feedings'),
  },
  {
    method: 'delete',
    pattern: '/dogs/{dog_id}/activities/{id}',
    handle: (request) => deleteLogEntry(request, 'activities'),
  },
];
