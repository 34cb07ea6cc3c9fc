import type { EngineContext } from './engine-context';
import type { WindowedCollection } from './history-window';
import { indexById } from './merge-changes';
import { getCollectionPath, type AnyRecord } from './records';
import { updateRecords } from './sync-store';

export interface HistoryPageQuery {
  since?: string;
  until: string;
  cursor: string | null;
}

/**
 * Adds one page of a list route to the store, in memory only, and returns the next page's cursor. From then on
 * pulls and pending writes update those records like any other.
 */
export async function loadHistoryPage(
  context: EngineContext,
  collection: WindowedCollection,
  dogId: string,
  query: HistoryPageQuery,
): Promise<string | null> {
  const { api, signal, store } = context;
  const syncCursor = store.getState().serverDogs[dogId]?.cursor;
  const page = await api.sendRequest<{ next: string | null; results: AnyRecord[] }>({
    method: 'get',
    path: getCollectionPath(dogId, collection),
    query,
    signal,
  });

  const { serverDogs } = store.getState();
  const dog = serverDogs[dogId];
  if (signal.aborted || !dog) {
    return null;
  }
  if (dog.cursor !== syncCursor) {
    // A pull was applied meanwhile, and it may have deleted a record of this page.
    return loadHistoryPage(context, collection, dogId, query);
  }
  const knownRecords = indexById(dog.records[collection]);
  const newRecords = page.results.filter(({ id }) => !knownRecords.has(id));
  if (newRecords.length > 0) {
    const records = { ...dog.records, [collection]: [...knownRecords.values(), ...newRecords] };
    updateRecords(store, { serverDogs: { ...serverDogs, [dogId]: { ...dog, records } } });
  }
  return page.next && new URL(page.next).searchParams.get('cursor');
}
