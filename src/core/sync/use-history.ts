import { useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getRecordTimeMs, type WindowedCollection } from './history-window';
import type { CollectionName, RecordOf } from './records';
import { useSyncClient, useSyncState } from './sync-context';
import { useRecords, useRecordsOfDogs } from './use-records';

type HistoryCollection = WindowedCollection & CollectionName;

interface HistoryResult<Item> {
  /** The phone's own records are there at once, also while older ones load or fail. */
  records: Item[];
  isLoading: boolean;
  error: Error | null;
}

export interface RecordHistory<Item> extends HistoryResult<Item> {
  hasMore: boolean;
  /** Loads the next page, or repeats the one that failed. */
  loadMore: () => void;
}

export interface RecordRange<Item> extends HistoryResult<Item> {
  retry: () => void;
}

/**
 * All records of a dog, newest first. Those before the synced window load page by page. `filters` are query
 * parameters of the list route: they narrow what is loaded, not `records`.
 */
export function useRecordHistory<Collection extends HistoryCollection>(
  collection: Collection,
  dogId: string,
  filters?: Record<string, string>,
): RecordHistory<RecordOf<Collection>> {
  const client = useSyncClient();
  const storedRecords = useRecords(collection, dogId);
  const snapshotCount = useSyncState((state) => state.snapshotCount);
  const isOnServer = useSyncState((state) => state.lastPull !== null && dogId in state.serverDogs);
  const query = useInfiniteQuery({
    queryKey: ['record-history', collection, dogId, filters, snapshotCount],
    queryFn: ({ pageParam }) => {
      const until = client.store.getState().lastPull?.windowStart ?? '';
      return client.getEngine().loadHistoryPage(collection, dogId, { ...filters, until, cursor: pageParam });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (nextCursor) => nextCursor,
    enabled: isOnServer,
    staleTime: Infinity,
  });
  const records = useMemo(
    () => [...storedRecords].sort((a, b) => getRecordTimeMs(collection, b) - getRecordTimeMs(collection, a)),
    [collection, storedRecords],
  );
  const hasMore = query.hasNextPage || query.isError;

  return {
    records,
    hasMore,
    isLoading: query.isFetching,
    error: query.error,
    loadMore() {
      if (hasMore && !query.isFetching) {
        void (query.data ? query.fetchNextPage() : query.refetch());
      }
    },
  };
}

/**
 * The records of `dogIds` from `since` up to but excluding `until`, in no particular order. The part of the
 * range before the synced window loads from the server.
 */
export function useRecordRange<Collection extends HistoryCollection>(
  collection: Collection,
  dogIds: readonly string[],
  range: { since: Date; until: Date },
): RecordRange<RecordOf<Collection>> {
  const client = useSyncClient();
  const [sinceMs, untilMs] = [range.since.getTime(), range.until.getTime()];
  const storedRecords = useRecordsOfDogs(collection, dogIds);
  const snapshotCount = useSyncState((state) => state.snapshotCount);
  const incompleteDogIds = useSyncState(
    useShallow(({ lastPull, serverDogs }) =>
      lastPull && sinceMs < Date.parse(lastPull.windowStart)
        ? dogIds.filter((dogId) => dogId in serverDogs)
        : [],
    ),
  );

  async function loadRange(dogId: string): Promise<null> {
    const bounds = { since: new Date(sinceMs).toISOString(), until: new Date(untilMs).toISOString() };
    let cursor: string | null = null;
    do {
      cursor = await client.getEngine().loadHistoryPage(collection, dogId, { ...bounds, cursor });
    } while (cursor);
    return null;
  }

  const queries = useQueries({
    queries: incompleteDogIds.map((dogId) => ({
      queryKey: ['record-range', collection, dogId, sinceMs, untilMs, snapshotCount],
      queryFn: () => loadRange(dogId),
      staleTime: Infinity,
    })),
  });
  const records = useMemo(
    () =>
      storedRecords.filter((record) => {
        const timeMs = getRecordTimeMs(collection, record);
        return timeMs >= sinceMs && timeMs < untilMs;
      }),
    [collection, sinceMs, storedRecords, untilMs],
  );

  return {
    records,
    isLoading: queries.some((query) => query.isFetching),
    error: queries.find((query) => query.error)?.error ?? null,
    retry: () => queries.filter((query) => query.isError).forEach((query) => void query.refetch()),
  };
}
