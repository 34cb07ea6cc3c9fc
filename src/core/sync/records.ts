import type { ResponseBody } from '@/core/api/route-types';

export type SyncResponse = ResponseBody<'post', '/sync'>;
export type DogChanges = SyncResponse['dogs'][number];
export type SyncNotification = SyncResponse['notifications'][number];

type SyncedRecords = Required<DogChanges['records']>;

/** Derived from the API schema: a collection that the server adds to `POST /sync` needs no code here. */
export type CollectionName = keyof SyncedRecords;
export type RecordOf<Collection extends CollectionName> = SyncedRecords[Collection][number];

export type Dog = RecordOf<'dogs'>;
export type Member = RecordOf<'members'>;

/** A record as the engine handles it, whatever its collection. */
export interface AnyRecord {
  id: string;
  [field: string]: unknown;
}

/** One dog's records by collection name. */
export type DogRecords = Record<string, AnyRecord[]>;

/** The server's state of one dog. `cursor` is null when the next pull must return a snapshot. */
export interface ServerDog {
  cursor: string | null;
  records: DogRecords;
}

export function getCollectionPath(dogId: string, collection: string): string {
  return collection === 'dogs' ? '/dogs' : `/dogs/${dogId}/${collection.replaceAll('_', '-')}`;
}
