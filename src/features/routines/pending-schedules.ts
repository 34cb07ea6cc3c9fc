import { useMemo } from 'react';

import { useIsSyncBlocked, useSyncState, type Write } from '@/core/sync';

/** A routine or medication whose tasks the server has yet to generate or move. */
export interface PendingSchedule {
  recordId: string;
  dogId: string;
  name: string;
}

type Fields = Record<string, unknown>;

const SCHEDULE_COLLECTIONS = ['routines', 'medications'];
const SCHEDULE_FIELDS = ['rrule', 'time', 'times', 'starts_on', 'start_date'];

function getWrittenFields(effect: Write['effects'][number]): Fields {
  if (effect.type === 'insert') {
    return effect.record;
  }
  return effect.type === 'patch' ? effect.changes : {};
}

/** True for a pause, a stop and "as needed". */
function isUnscheduled({ active, stopped_at, times }: Fields): boolean {
  return active === false || Boolean(stopped_at) || (Array.isArray(times) && times.length === 0);
}

/** False for what applies to the phone's tasks at once, such as a new dose or an end that removes tasks. */
function requiresNewTasks(fields: Fields, { effects }: Write): boolean {
  const isResumed = fields.active === true || fields.stopped_at === null;
  const isExtended = 'end_date' in fields && !effects.some(({ type }) => type === 'remove');
  return isResumed || isExtended || SCHEDULE_FIELDS.some((field) => field in fields);
}

export function listPendingSchedules(writes: readonly Write[]): PendingSchedule[] {
  const schedulesById = new Map<string, PendingSchedule>();
  for (const write of writes.filter(({ status }) => status === 'queued')) {
    for (const effect of write.effects.filter(({ collection }) =>
      SCHEDULE_COLLECTIONS.includes(collection),
    )) {
      const recordId = effect.type === 'insert' ? effect.record.id : effect.id;
      const fields = getWrittenFields(effect);
      if (effect.type === 'remove' || isUnscheduled(fields)) {
        schedulesById.delete(recordId);
      } else if (requiresNewTasks(fields, write)) {
        schedulesById.set(recordId, { recordId, dogId: write.dogId, name: write.label });
      }
    }
  }
  return [...schedulesById.values()];
}

/** Empty while writes go through at once. */
export function usePendingSchedules(): PendingSchedule[] {
  const isSyncBlocked = useIsSyncBlocked();
  const writes = useSyncState((state) => (isSyncBlocked ? state.writes : null));
  return useMemo(() => listPendingSchedules(writes ?? []), [writes]);
}

export function useIsSchedulePending(recordId: string): boolean {
  return usePendingSchedules().some((schedule) => schedule.recordId === recordId);
}
