import { useMemo } from 'react';

import { useIsSyncBlocked, useSyncState, type Write } from '@/core/sync';

/** A routine or medication whose tasks the server has yet to generate or move. */
export interface PendingSchedule {
  recordId: string;
  dogId: string;
  name: string;
}

const SCHEDULE_FIELDS = ['rrule', 'time', 'times', 'starts_on', 'start_date', 'end_date'];

/** False for what applies to the phone's tasks at once: a pause, a stop, a new dose, and "as needed". */
function requiresNewTasks(fields: Record<string, unknown>): boolean {
  const hasNoTimes = Array.isArray(fields.times) && fields.times.length === 0;
  if (hasNoTimes || fields.active === false) {
    return false;
  }
  const isResumed = fields.active === true || fields.stopped_at === null;
  return isResumed || SCHEDULE_FIELDS.some((field) => field in fields);
}

export function listPendingSchedules(writes: readonly Write[]): PendingSchedule[] {
  const schedulesById = new Map<string, PendingSchedule>();
  for (const { dogId, label, effects } of writes.filter(({ status }) => status === 'queued')) {
    for (const effect of effects.filter(({ collection }) =>
      ['routines', 'medications'].includes(collection),
    )) {
      if (effect.type === 'insert' && requiresNewTasks(effect.record)) {
        schedulesById.set(effect.record.id, { recordId: effect.record.id, dogId, name: label });
      } else if (effect.type === 'patch' && requiresNewTasks(effect.changes)) {
        schedulesById.set(effect.id, { recordId: effect.id, dogId, name: label });
      } else if (effect.type === 'remove') {
        schedulesById.delete(effect.id);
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
