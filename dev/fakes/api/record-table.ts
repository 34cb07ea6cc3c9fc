import type { CollectionName, RecordOf } from '@/core/sync';
import type { AnyRecord } from '@/core/sync/records';

export type RecordSet = { [Collection in CollectionName]?: RecordOf<Collection>[] };

/** The fake's database. `onChange` is called after each change. */
export class RecordTable {
  private readonly collections = new Map<CollectionName, Map<string, AnyRecord>>();

  constructor(private readonly onChange: () => void) {}

  listCollections(): CollectionName[] {
    return [...this.collections.keys()];
  }

  list<Collection extends CollectionName>(collection: Collection, dogId?: string): RecordOf<Collection>[] {
    const records = [...this.getCollection(collection).values()];
    return records.filter((record) => !dogId || record.dog_id === dogId) as RecordOf<Collection>[];
  }

  find<Collection extends CollectionName>(
    collection: Collection,
    id: string,
  ): RecordOf<Collection> | undefined {
    return this.getCollection(collection).get(id) as RecordOf<Collection> | undefined;
  }

  /** Inserts the records, or replaces those with the same id. */
  put(recordSet: RecordSet): void {
    for (const [collection, records] of Object.entries(recordSet)) {
      records.forEach((record) => this.getCollection(collection as CollectionName).set(record.id, record));
    }
    this.onChange();
  }

  update<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    changes: Partial<RecordOf<Collection>>,
  ): void {
    const record = this.find(collection, id);
    if (record) {
      this.put({ [collection]: [{ ...record, ...changes }] });
    }
  }

  remove(collection: CollectionName, id: string): void {
    this.getCollection(collection).delete(id);
    this.onChange();
  }

  private getCollection(collection: CollectionName): Map<string, AnyRecord> {
    const records = this.collections.get(collection) ?? new Map<string, AnyRecord>();
    this.collections.set(collection, records);
    return records;
  }
}
