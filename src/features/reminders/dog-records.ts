import { toPlainDate, type PlainDate } from '@/core/format';
import { selectDogs, selectRecord, selectRecords, type SyncState } from '@/core/sync';
import { hasOutdatedDose, type Task } from '@/features/tasks';

import type { DogRecords } from './reminder-plan';

/** The records of which `userId` is reminded. */
export function selectDogRecords(state: SyncState, userId: string | undefined): DogRecords[] {
  return selectDogs(state).map((dog) => {
    // A sitter's closed app does not learn that the membership has ended.
    const lastDate = selectRecords(state, 'members', dog.id).find(
      ({ user_id }) => user_id === userId,
    )?.ends_on;
    const isWithinMembership = (date: PlainDate): boolean => !lastDate || date <= lastDate;
    return {
      dog,
      tasks: selectRemindedTasks(state, dog.id).filter(({ due_on }) => isWithinMembership(due_on)),
      vetVisits: selectRecords(state, 'vet_visits', dog.id).filter(({ at }) =>
        isWithinMembership(toPlainDate(at)),
      ),
    };
  });
}

/** A stop or a new dose leaves a task that was already due as it is, and its follow-up would invite giving that. */
function selectRemindedTasks(state: SyncState, dogId: string): Task[] {
  return selectRecords(state, 'tasks', dogId).flatMap((task) => {
    const medication = selectRecord(state, 'medications', dogId, task.medication_id);
    if (medication?.stopped_at) {
      return [];
    }
    return hasOutdatedDose({ task, medication }) ? { ...task, dose: null } : task;
  });
}
