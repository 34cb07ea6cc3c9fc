import { toPlainDate, type PlainDate } from '@/core/format';
import { selectDogs, selectRecords, type SyncState } from '@/core/sync';

import type { DogRecords } from './reminder-plan';

/** The records of which `userId` is reminded. */
export function selectDogRecords(state: SyncState, userId: string | undefined): DogRecords[] {
  return selectDogs(state).map((dog) => {
    // A sitter's closed app does not learn that the membership has ended.
    const lastDate = selectRecords(state, 'members', dog.id).find(
      ({ user_id }) => user_id === userId,
    )?.ends_on;
    const isWithinMembership = (date: PlainDate): boolean => !lastDate || date <= lastDate;
    // A stop leaves the dose that was already due open, and its follow-up would invite giving it.
    const stoppedIds = selectRecords(state, 'medications', dog.id).flatMap(({ id, stopped_at }) =>
      stopped_at === null ? [] : [id],
    );
    return {
      dog,
      tasks: selectRecords(state, 'tasks', dog.id).filter(
        ({ due_on, medication_id }) =>
          isWithinMembership(due_on) && !stoppedIds.includes(medication_id ?? ''),
      ),
      vetVisits: selectRecords(state, 'vet_visits', dog.id).filter(({ at }) =>
        isWithinMembership(toPlainDate(at)),
      ),
    };
  });
}
