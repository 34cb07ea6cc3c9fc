import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useMemberNames, useSubmitWrites, useSyncClient, type WriteInput } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { selectCompletedTask, selectLatestTask } from '@/features/tasks';
import { FormSheet, requestConfirmation, useZodForm } from '@/ui';

import { buildNote, type Activity } from '../activity';
import {
  buildCreateActivityWrites,
  buildDeleteActivityWrite,
  buildUpdateActivityWrite,
} from '../activity-writes';

import { ActivityFields, setAmounts } from './activity-fields';
import { createActivitySchema, toFormInput, type ActivityFormValues } from './activity-form';

interface EditActivitySheetProps {
  activity: Activity;
  onClose: () => void;
}

export function EditActivitySheet({
  activity: currentActivity,
  onClose,
}: EditActivitySheetProps): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  // Changes are relative to the record as it was opened, so that they keep another member's edit of other fields.
  const [activity] = useState(currentActivity);
  const user = useCurrentUser();
  const getMemberName = useMemberNames(activity.dog_id);
  const { store } = useSyncClient();
  const submitWrites = useSubmitWrites();
  const runUndoableWrites = useUndoableWrites();
  const initialInput = toFormInput(activity);
  const form = useZodForm(createActivitySchema(), initialInput);

  async function saveChanges({ kind, amounts: [amount], startAt, note }: ActivityFormValues): Promise<void> {
    // A distance that went through miles may differ from the stored one by rounding.
    const isDistanceEdited = form.getValues('amounts.0.distance') !== initialInput.amounts[0]?.distance;
    const changes = {
      kind,
      start_at: startAt.toISOString(),
      duration_min: amount?.duration_min,
      distance_km: isDistanceEdited ? amount?.distance_km : undefined,
      note: buildNote(note, activity.health_sample_id),
    };
    await submitWrites(buildUpdateActivityWrite(store.getState(), activity, changes));
  }

  // Undo creates the activity anew under the current user's name, so it is offered for one's own only.
  async function deleteActivity(): Promise<void> {
    const isOwn = activity.user_id === user.id;
    const isConfirmed =
      isOwn ||
      (await requestConfirmation({
        title: t('entry.confirmDelete.title'),
        message: t('entry.confirmDelete.message', { name: getMemberName(activity.user_id) }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      onClose();
      const state = store.getState();
      const task = selectCompletedTask(state, activity);
      const buildUndoWrites = (): WriteInput[] =>
        buildCreateActivityWrites(
          [{ ...currentActivity, id: createId() }],
          task && [selectLatestTask(store.getState(), task)],
        );
      await runUndoableWrites({
        writes: [buildDeleteActivityWrite(state, activity)],
        message: t('entry.deleted'),
        buildUndoWrites: isOwn ? buildUndoWrites : undefined,
      });
    }
  }

  return (
    <FormSheet
      title={t('entry.editTitle')}
      form={form}
      onSubmit={saveChanges}
      onDelete={() => void deleteActivity()}
      onClose={onClose}
    >
      <ActivityFields form={form} onAmountsChange={(amounts) => setAmounts(form, amounts)} />
    </FormSheet>
  );
}
