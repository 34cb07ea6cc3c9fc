import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useMemberNames, useSubmitWrites, useSyncClient } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { selectCompletedTask } from '@/features/tasks';
import { FormSheet, requestConfirmation, useZodForm } from '@/ui';

import { FeedingFields, KindField } from './feeding-fields';
import { feedingFormSchema, toFeedingFields, toFormInput, type FeedingFormValues } from './feeding-form';
import { formatFeedingTitle } from './feeding-text';
import { buildCreateFeedingWrite, buildDeleteFeedingWrite, buildUpdateFeedingWrite } from './feeding-writes';
import type { Feeding } from './feedings';

export function EditFeedingSheet(props: { feeding: Feeding; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['feeding', 'common']);
  // Changes are measured against the entry as it was opened, so that they never revert another member's edit.
  const [feeding] = useState(props.feeding);
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const getMemberName = useMemberNames(feeding.dog_id);
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();
  const form = useZodForm(feedingFormSchema, toFormInput(feeding));
  const kind = useWatch({ control: form.control, name: 'kind' });

  function saveFeeding(values: FeedingFormValues): Promise<void> {
    const changes = toFeedingFields(values, values.portions[0]?.amount ?? null);
    return submitWrites(buildUpdateFeedingWrite(store.getState(), feeding, changes));
  }

  async function deleteFeeding(): Promise<void> {
    const entry = formatFeedingTitle(feeding);
    // Undo logs the entry again under this user's name, so another member's entry is confirmed instead.
    const isOwn = feeding.user_id === user.id;
    const isConfirmed =
      isOwn ||
      (await requestConfirmation({
        title: t('confirmDelete.title', { entry }),
        message: t('confirmDelete.message', { name: getMemberName(feeding.user_id) }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return;
    }
    const copy = {
      ...feeding,
      id: createId(),
      task_id: selectCompletedTask(store.getState(), feeding)?.id ?? null,
    };
    props.onClose();
    await runWrites({
      writes: [buildDeleteFeedingWrite(store.getState(), feeding)],
      message: t('deletedToast', { entry }),
      buildUndoWrites: isOwn ? () => [buildCreateFeedingWrite(store.getState(), copy)] : undefined,
    });
  }

  return (
    <FormSheet
      title={t(`editTitles.${kind}`)}
      form={form}
      onSubmit={saveFeeding}
      onClose={props.onClose}
      onDelete={() => void deleteFeeding()}
    >
      <KindField value={kind} onChange={(newKind) => form.setValue('kind', newKind, { shouldDirty: true })} />
      <FeedingFields form={form} />
    </FormSheet>
  );
}
