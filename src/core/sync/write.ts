import { z } from 'zod';

import type { LocalFile } from '@/core/services';

import { getCreatedIds, storedEffectSchema, type Effect } from './effects';

/** A change as a feature describes it. Everything in it is plain data, because it is persisted. */
export interface WriteInput {
  dogId: string;
  /** Names the change to the user if the server does not accept it, such as "Meal 08:00". */
  label: string;
  method: 'post' | 'put' | 'patch' | 'delete';
  /** Relative to `/api/v1`. */
  path: string;
  body?: object;
  /** Makes the request multipart, with this as its `file` part and `body` as its other parts. */
  file?: LocalFile;
  effects: Effect[];
}

/** A change to this format needs a new `version` and a migration here: a stored write is never dropped. */
export const writeSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  idempotencyKey: z.string(),
  sequence: z.number(),
  dogId: z.string(),
  label: z.string(),
  method: z.enum(['post', 'put', 'patch', 'delete']),
  path: z.string(),
  body: z.record(z.string(), z.unknown()).optional(),
  file: z.object({ path: z.string(), name: z.string(), mimeType: z.string() }).optional(),
  effects: z.array(storedEffectSchema),
  /**
   * - `queued`: waits to be sent.
   * - `acknowledged`: accepted; stays applied until a later pull has been stored.
   * - `rejected`: refused for good; kept until the user has been told.
   * - `failed`: waits for the user to retry or discard it.
   */
  status: z.enum(['queued', 'acknowledged', 'rejected', 'failed']),
  error: z
    .object({
      status: z.number().nullable(),
      code: z.string(),
      params: z.record(z.string(), z.unknown()).optional(),
      fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
    })
    .optional(),
});

export type Write = z.infer<typeof writeSchema>;
export type WriteError = NonNullable<Write['error']>;

/** Tells the user that a write was refused or not stored, or that another member was first. */
export interface WriteNotice {
  id: string;
  dogId?: string;
  label?: string;
  error: WriteError;
}

export const STORAGE_ERROR: WriteError = { status: null, code: 'storage_failed' };

export function isApplied(write: Write): boolean {
  return write.status === 'queued' || write.status === 'acknowledged';
}

/** True when `write` names an id that `earlierWrite` creates. Ids are UUIDs, so a substring match is exact. */
function dependsOn(write: Write, earlierWrite: Write): boolean {
  const request = write.path + JSON.stringify(write.body ?? {});
  return earlierWrite.effects.flatMap(getCreatedIds).some((id) => request.includes(id));
}

/** The writes among `candidates` that depend on `write`, directly or through each other. */
export function findDependents(write: Write, candidates: Write[]): Write[] {
  const chain = [write];
  for (const candidate of candidates) {
    if (candidate.sequence > write.sequence && chain.some((member) => dependsOn(candidate, member))) {
      chain.push(candidate);
    }
  }
  return chain.slice(1);
}

export type Lane = 'json' | 'upload';

/**
 * Each lane sends in order. An upload waits for every earlier write; a JSON write passes an upload unless it
 * depends on it or changes the same resource.
 */
export function findNextWrite(writes: Write[], lane: Lane): Write | undefined {
  const queuedWrites = writes.filter((write) => write.status === 'queued');
  if (lane === 'upload') {
    return queuedWrites[0]?.file ? queuedWrites[0] : undefined;
  }
  // Every write before the first match is an upload or waits for one.
  return queuedWrites.find(
    (write, index) =>
      !write.file &&
      !queuedWrites
        .slice(0, index)
        .some(
          (earlier) => dependsOn(write, earlier) || (write.path === earlier.path && !createsRecord(write)),
        ),
  );
}

function createsRecord(write: Write): boolean {
  return write.effects.some((effect) => effect.type === 'insert');
}
