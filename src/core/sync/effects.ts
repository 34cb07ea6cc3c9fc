import { z } from 'zod';

import type { AnyRecord, CollectionName, RecordOf } from './records';

type ListField<Item> = { [Field in keyof Item]-?: Item[Field] extends unknown[] ? Field : never }[keyof Item];

type EffectOn<Collection extends CollectionName, Item = RecordOf<Collection>> = { collection: Collection } & (
  | { type: 'insert'; record: Item }
  | { type: 'patch'; id: string; changes: Partial<Item> }
  | { type: 'remove'; id: string }
  | { type: 'addToList'; id: string; field: ListField<Item>; items: Item[ListField<Item>] }
  /** `keys` are the ids of object items, or the values of string items. */
  | { type: 'removeFromList'; id: string; field: ListField<Item>; keys: string[] }
);

/** What a write changes on screen until the server's result has been pulled. */
export type Effect = { [Collection in CollectionName]: EffectOn<Collection> }[CollectionName];

const recordSchema = z.looseObject({ id: z.string() });
const target = { collection: z.string(), id: z.string() };

export const storedEffectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('insert'), collection: z.string(), record: recordSchema }),
  z.object({ type: z.literal('patch'), ...target, changes: z.record(z.string(), z.unknown()) }),
  z.object({ type: z.literal('remove'), ...target }),
  z.object({
    type: z.literal('addToList'),
    ...target,
    field: z.string(),
    items: z.array(z.union([z.string(), recordSchema])),
  }),
  z.object({ type: z.literal('removeFromList'), ...target, field: z.string(), keys: z.array(z.string()) }),
]);

export type StoredEffect = z.infer<typeof storedEffectSchema>;

type ListItem = string | AnyRecord;

export function getTargetId(effect: StoredEffect): string {
  return effect.type === 'insert' ? effect.record.id : effect.id;
}

/** The ids that do not exist on the server until the write of `effect` has been sent. */
export function getCreatedIds(effect: StoredEffect): string[] {
  if (effect.type === 'addToList') {
    return effect.items.flatMap((item) => (typeof item === 'string' ? [] : [item.id]));
  }
  return effect.type === 'insert' ? [effect.record.id] : [];
}

/** Idempotent, because a pull can deliver a write's result while the write is still applied. */
export function applyEffect(recordsById: Map<string, AnyRecord>, effect: StoredEffect): void {
  const id = getTargetId(effect);
  const record = recordsById.get(id);
  if (effect.type === 'insert') {
    recordsById.set(id, record ?? effect.record);
  } else if (effect.type === 'remove') {
    recordsById.delete(id);
  } else if (record && effect.type === 'patch') {
    recordsById.set(id, { ...record, ...effect.changes });
  } else if (record && effect.type !== 'patch') {
    const items = record[effect.field] as ListItem[];
    const newItems =
      effect.type === 'addToList'
        ? [...items, ...omitItems(effect.items, items.map(getItemKey))]
        : omitItems(items, effect.keys);
    recordsById.set(id, { ...record, [effect.field]: newItems });
  }
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

function omitItems(items: ListItem[], keys: string[]): ListItem[] {
  return items.filter((item) => !keys.includes(getItemKey(item)));
}
