import type { Schemas } from '@/core/api';
import type { Dog } from '@/core/sync';

import { buildActivitySummary } from '../activity-builders';
import { buildDog, buildMember } from '../builders';
import { createErrorResponse, type FakeResponse, type FakeRoute, type RouteRequest } from '../route';

function createDog({ api, body }: RouteRequest): FakeResponse {
  const dog = buildDog({ ...body, owner_id: api.user.id, created_at: new Date().toISOString() });
  api.records.put({
    dogs: [dog],
    members: [buildMember(dog, api.user)],
    activity_summaries: [buildActivitySummary({ dog_id: dog.id })],
  });
  return { status: 201, data: dog };
}

function changeDog({ api, getParam }: RouteRequest, getChanges: (dog: Dog) => Partial<Dog>): FakeResponse {
  const dog = api.records.find('dogs', getParam('dog_id'));
  if (!dog) {
    return createErrorResponse(404, 'not_found');
  }
  api.records.update('dogs', dog.id, getChanges(dog));
  return { status: 200, data: api.records.find('dogs', dog.id) };
}

function editList(items: string[], additions: string[] = [], removals: string[] = []): string[] {
  return [...new Set([...items.filter((item) => !removals.includes(item)), ...additions])];
}

function updateDog(request: RouteRequest): FakeResponse {
  const { add_allergies, remove_allergies, add_conditions, remove_conditions, ...fields } =
    request.body as Schemas['PatchedDogUpdateRequest'];
  return changeDog(request, (dog) => ({
    ...fields,
    allergies: editList(dog.allergies, add_allergies, remove_allergies),
    conditions: editList(dog.conditions, add_conditions, remove_conditions),
  }));
}

function replacePhoto(request: RouteRequest): FakeResponse {
  request.api.files.set(request.path, request.body.file as Blob);
  return changeDog(request, () => ({ photo_path: `photos/${Date.now()}.jpg` }));
}

function deleteDog({ api, getParam }: RouteRequest): FakeResponse {
  api.records.remove('dogs', getParam('dog_id'));
  return { status: 204 };
}

export const dogRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/dogs', handle: createDog },
  { method: 'patch', pattern: '/dogs/{dog_id}', handle: updateDog },
  { method: 'delete', pattern: '/dogs/{dog_id}', handle: deleteDog },
  {
    method: 'post',
    pattern: '/dogs/{dog_id}/archive',
    handle: (request) => changeDog(request, () => ({ archived_at: new Date().toISOString() })),
  },
  {
    method: 'post',
    pattern: '/dogs/{dog_id}/restore',
    handle: (request) => changeDog(request, () => ({ archived_at: null })),
  },
  { method: 'put', pattern: '/dogs/{dog_id}/photo', handle: replacePhoto },
  {
    method: 'delete',
    pattern: '/dogs/{dog_id}/photo',
    handle: (request) => changeDog(request, () => ({ photo_path: null })),
  },
];
