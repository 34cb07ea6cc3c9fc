import type { CollectionName } from '@/core/sync';
import { getRecordTimeMs, WINDOW_TIME_FIELDS, type WindowedCollection } from '@/core/sync/history-window';

import { createErrorResponse, type FakeResponse, type FakeRoute, type RouteRequest } from '../route';

function getCollection({ getParam }: RouteRequest): CollectionName {
  return getParam('collection').replaceAll('-', '_') as CollectionName;
}

function listRecords(request: RouteRequest): FakeResponse {
  const { api, query, getParam } = request;
  const collection = getCollection(request);
  const results = api.records.list(collection, getParam('dog_id')).filter((record) => {
    if (!(collection in WINDOW_TIME_FIELDS)) {
      return true;
    }
    const timeMs = getRecordTimeMs(collection as WindowedCollection, record);
    return (
      (!query.since || timeMs >= Date.parse(query.since)) &&
      (!query.until || timeMs < Date.parse(query.until))
    );
  });
  return { status: 200, data: { next: null, results } };
}

/** The app sends the whole record, so the body is stored as it is. */
function createRecord(request: RouteRequest): FakeResponse {
  const record = { ...request.body, dog_id: request.getParam('dog_id') };
  request.api.records.put({ [getCollection(request)]: [record] });
  return { status: 201, data: record };
}

function updateRecord(request: RouteRequest): FakeResponse {
  const { api, body, getParam } = request;
  api.records.update(getCollection(request), getParam('id'), body);
  const record = api.records.find(getCollection(request), getParam('id'));
  return record ? { status: 200, data: record } : createErrorResponse(404, 'not_found');
}

function deleteRecord(request: RouteRequest): FakeResponse {
  request.api.records.remove(getCollection(request), request.getParam('id'));
  return { status: 204 };
}

export const collectionRoutes: FakeRoute[] = [
  { method: 'get', pattern: '/dogs/{dog_id}/{collection}', handle: listRecords },
  { method: 'post', pattern: '/dogs/{dog_id}/{collection}', handle: createRecord },
  { method: 'patch', pattern: '/dogs/{dog_id}/{collection}/{id}', handle: updateRecord },
  { method: 'delete', pattern: '/dogs/{dog_id}/{collection}/{id}', handle: deleteRecord },
];
