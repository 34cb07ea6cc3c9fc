import { ApiError } from '@/core/api/api-error';

import type { EngineContext } from './engine-context';
import { updateRecords, type SyncState } from './sync-store';
import {
  findDependents,
  STORAGE_ERROR,
  writeSchema,
  type Write,
  type WriteError,
  type WriteInput,
} from './write';

/** The persistent list of writes and their status changes. `write-sender.ts` sends them. */
export interface Outbox {
  load: () => Promise<Pick<SyncState, 'writes' | 'notices'>>;
  /** Stores and applies all of `inputs` or none. Adds a notice and rejects when the storage fails. */
  addWrites: (inputs: WriteInput[]) => Promise<void>;
  markAcknowledged: (write: Write, error?: WriteError) => void;
  /** Also fails the writes that depend on `write`. */
  markRefused: (write: Write, status: 'failed' | 'rejected', error: WriteError) => Promise<void>;
  /** Queues a failed write again, with the writes that failed because of it. */
  retryWrite: (writeId: string) => Promise<void>;
  /** Removes a failed write, with the writes that failed because of it. */
  discardWrite: (writeId: string) => Promise<void>;
  dismissNotice: (noticeId: string) => Promise<void>;
  removeWrites: (writes: Write[]) => Promise<void>;
}

const KEY_PREFIX = 'outbox/';
const DEPENDENCY_ERROR: WriteError = { status: null, code: 'dependency_failed' };

export function createOutbox(context: EngineContext): Outbox {
  const { clock, createId, files, fileDirectory, reportError, signal, storage, store } = context;
  let nextSequence = clock.getTime();

  function getWrites(): Write[] {
    return signal.aborted ? [] : store.getState().writes;
  }

  function replaceWrites(removedWrites: Write[], addedWrites: Write[]): void {
    if (!signal.aborted) {
      const removedIds = new Set(removedWrites.map((write) => write.id));
      const writes = [...getWrites().filter((write) => !removedIds.has(write.id)), ...addedWrites];
      updateRecords(store, { writes: writes.sort(compareSequences) });
    }
  }

  function addNotice({ id, dogId, label }: Write, error: WriteError): void {
    if (!signal.aborted) {
      store.setState(({ notices }) => ({ notices: [...notices, { id, dogId, label, error }] }));
    }
  }

  function saveWrites(writes: Write[]): Promise<void> {
    return storage.writeValues(writes.map((write) => [KEY_PREFIX + write.id, write]));
  }

  /** If the storage fails, a restart brings back the previous status, and the server's response repeats. */
  async function updateWrites(writes: Write[]): Promise<void> {
    const saving = saveWrites(writes).catch(() => reportError('Updating outbox entries failed'));
    replaceWrites(writes, writes);
    await saving;
  }

  async function removeWrites(writes: Write[]): Promise<void> {
    if (writes.length === 0) {
      return;
    }
    replaceWrites(writes, []);
    try {
      await storage.removeKeys(writes.map((write) => KEY_PREFIX + write.id));
      await Promise.all(writes.map(({ file }) => file && files.removePath(file.path)));
    } catch {
      reportError('Removing outbox entries failed');
    }
  }

  function createWrite({ file, ...input }: WriteInput): Write {
    const id = createId();
    const write = {
      ...input,
      version: 1,
      id,
      idempotencyKey: id,
      sequence: nextSequence++,
      file: file && { ...file, path: `${fileDirectory}/outbox/${id}${getExtension(file.name)}` },
      status: 'queued',
    };
    // The JSON round trip makes the write equal to what a restart would load.
    return writeSchema.parse(JSON.parse(JSON.stringify(write)));
  }

  function findFailedChain(writeId: string): Write[] {
    const failedWrites = getWrites().filter((write) => write.status === 'failed');
    const write = failedWrites.find(({ id }) => id === writeId);
    return write ? [write, ...findDependents(write, failedWrites)] : [];
  }

  return {
    removeWrites,

    async load() {
      const keys = await storage.listKeys(KEY_PREFIX);
      const writes = [...(await storage.readValues(keys, writeSchema)).values()].sort(compareSequences);
      if (writes.length < keys.length) {
        reportError(`The outbox has unreadable entries, count=${keys.length - writes.length}`);
      }
      nextSequence = Math.max(nextSequence, (writes.at(-1)?.sequence ?? 0) + 1);
      const notices = writes.flatMap(({ id, dogId, label, status, error }) =>
        status === 'rejected' && error ? [{ id, dogId, label, error }] : [],
      );
      return { writes, notices };
    },

    async addWrites(inputs) {
      const writes = inputs.map(createWrite);
      try {
        for (const [index, { file }] of writes.entries()) {
          const sourceUri = inputs[index]?.file?.uri;
          if (file && sourceUri) {
            await files.copyFile(sourceUri, file.path);
          }
        }
        await saveWrites(writes);
      } catch {
        await removeWrites(writes);
        writes.slice(0, 1).forEach((write) => addNotice(write, STORAGE_ERROR));
        throw new ApiError(STORAGE_ERROR);
      }
      replaceWrites([], writes);
    },

    // Not stored: after a restart the write is sent again, and its Idempotency-Key prevents a second effect.
    markAcknowledged(write, error) {
      replaceWrites([write], [{ ...write, status: 'acknowledged' }]);
      if (error) {
        addNotice(write, error);
      }
    },

    async markRefused(write, status, error) {
      const queuedWrites = getWrites().filter((candidate) => candidate.status === 'queued');
      const dependents = findDependents(write, queuedWrites).map((dependent): Write => ({
        ...dependent,
        status: 'failed',
        error: DEPENDENCY_ERROR,
      }));
      await updateWrites([{ ...write, status, error }, ...dependents]);
      if (status === 'rejected') {
        addNotice(write, error);
      }
    },

    async retryWrite(writeId) {
      const writes = findFailedChain(writeId).map(({ error, ...write }): Write => {
        // The server repeats a stored 4xx for the same key. After a 5xx the write may have been committed.
        const isClientError = error?.status != null && error.status < 500;
        const idempotencyKey = isClientError ? createId() : write.idempotencyKey;
        return { ...write, status: 'queued', sequence: nextSequence++, idempotencyKey };
      });
      await updateWrites(writes);
    },

    discardWrite: (writeId) => removeWrites(findFailedChain(writeId)),

    async dismissNotice(noticeId) {
      store.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
      await removeWrites(getWrites().filter(({ id, status }) => id === noticeId && status === 'rejected'));
    },
  };
}

function compareSequences(first: Write, second: Write): number {
  return first.sequence - second.sequence;
}

/** System viewers choose a file's type by its extension. */
function getExtension(fileName: string): string {
  return /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
}
