import type { ReactElement } from 'react';

import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords, useSubmitWrites, type Dog } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { requestConfirmation } from '@/ui';

import { RoutineFormSheet } from './routine-form-sheet';
import { buildCreateRoutineWrite, buildDeleteRoutineWrite, buildUpdateRoutineWrite } from './routine-writes';
import type { Routine } from './routines';

interface AddRoutineSheetProps {
  dog: Dog;
  onClose: () => void;
}

export function AddRoutineSheet({ dog, onClose }: AddRoutineSheetProps): ReactElement {
  const { t } = useTranslation('routines');
  const today = useToday();
  const submitWrites = useSubmitWrites();
  return (
    <RoutineFormSheet
      dog={dog}
      title={t('form.addTitle')}
      initialFields={{
        title: '',
        category: 'feeding',
        rrule: 'FREQ=DAILY',
        time: '08:00:00',
        starts_on: today,
        active: true,
      }}
      onSubmit={(fields) => submitWrites(buildCreateRoutineWrite(dog.id, fields))}
      onClose={onClose}
    />
  );
}

/** `routine` is the record as it was when the sheet opened, so that only the user's own edits are sent. */
export function EditRoutineSheet({
  dog,
  routine,
  onClose,
}: AddRoutineSheetProps & { routine: Routine }): ReactElement {
  const { t } = useTranslation(['routines', 'common']);
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();
  const tasks = useRecords('tasks', dog.id).filter((task) => task.routine_id === routine.id);

  async function deleteRoutine(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmDelete.title', { title: routine.title }),
      message: t('confirmDelete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    const message = t('deleted', { title: routine.title });
    if (isConfirmed && (await runWrites({ writes: [buildDeleteRoutineWrite(routine, tasks)], message }))) {
      onClose();
    }
  }

  return (
    <RoutineFormSheet
      dog={dog}
      title={t('form.editTitle')}
      initialFields={routine}
      onSubmit={(fields) => submitWrites(buildUpdateRoutineWrite(routine, fields, tasks))}
      onDelete={() => void deleteRoutine()}
      onClose={onClose}
    />
  );
}
