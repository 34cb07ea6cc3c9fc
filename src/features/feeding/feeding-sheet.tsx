import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '@/core/i18n';
import { selectDogs, selectRecords, useRecordsOfDogs, useSyncClient } from '@/core/sync';
import { DogSelector } from '@/features/dogs';
import { type Task } from '@/features/tasks';
import { FormSheet, useZodForm } from '@/ui';

import { AlreadyFedWarning } from './already-fed-warning';
import { FeedingFields, KindField } from './feeding-fields';
import {
  feedingFormSchema,
  getRepeatedAmount,
  getRepeatedValues,
  toFeedingFields,
  type FeedingFormValues,
} from './feeding-form';
import { findTaskForMeal, selectCompanionDogIds, type Feeding, type FeedingKind } from './feedings';
import { OfferedTasksSwitch } from './offered-tasks-switch';
import { useLogFeedings } from './use-log-feedings';

export interface FeedingSheetProps {
  dogId: string;
  /** Without it, the sheet starts with a meal and lets the user choose. */
  kind?: FeedingKind;
  onClose: () => void;
}

export function FeedingSheet({ dogId, kind: fixedKind, onClose }: FeedingSheetProps): ReactElement {
  const { t } = useTranslation('feeding');
  const { store } = useSyncClient();
  const logFeedings = useLogFeedings();
  const getFeedings = (id: string): readonly Feeding[] => selectRecords(store.getState(), 'feedings', id);
  const [defaultValues] = useState(() => {
    const kind = fixedKind ?? 'meal';
    const allDogIds = selectDogs(store.getState()).map(({ id }) => id);
    const initialDogIds = selectCompanionDogIds(dogId, allDogIds, kind, getFeedings);
    return {
      kind,
      at: new Date(),
      completesTasks: true,
      ...getRepeatedValues(kind, initialDogIds, getFeedings),
    };
  });
  const form = useZodForm(feedingFormSchema, defaultValues);
  const [kind, portions, unit, at] = useWatch({
    control: form.control,
    name: ['kind', 'portions', 'unit', 'at'],
  });
  const dogIds = portions.map((portion) => portion.dogId);
  const tasks = useRecordsOfDogs('tasks', dogIds);
  const offeredTasks = kind === 'meal' ? dogIds.flatMap((id) => findOfferedTask(tasks, id, at) ?? []) : [];

  function changeKind(newKind: FeedingKind): void {
    form.reset({ ...form.getValues(), kind: newKind, ...getRepeatedValues(newKind, dogIds, getFeedings) });
  }

  function changeDogs(newDogIds: string[]): void {
    const newPortions = newDogIds.map(
      (id) =>
        portions.find((portion) => portion.dogId === id) ?? {
          dogId: id,
          amount: getRepeatedAmount(getFeedings(id), kind, unit),
        },
    );
    form.setValue('portions', newPortions);
  }

  async function saveFeedings(values: FeedingFormValues): Promise<void> {
    const completedTasks = values.completesTasks ? offeredTasks : [];
    await logFeedings(
      values.kind,
      values.portions.map((portion) => ({
        ...toFeedingFields(values, portion.amount),
        dog_id: portion.dogId,
        task_id: completedTasks.find((task) => task.dog_id === portion.dogId)?.id ?? null,
      })),
    );
  }

  return (
    <FormSheet
      title={t(`logTitles.${kind}`)}
      submitLabel={t(`saveLabels.${kind}`)}
      form={form}
      onSubmit={saveFeedings}
      onClose={onClose}
    >
      {!fixedKind && <KindField value={kind} onChange={changeKind} />}
      {kind === 'meal' &&
        dogIds.map((id, index) => (
          <AlreadyFedWarning key={id} dogId={id} time={at} showsOfflineNote={index === 0} />
        ))}
      <DogSelector value={dogIds} onChange={changeDogs} />
      <FeedingFields form={form} />
      {offeredTasks.length > 0 && <OfferedTasksSwitch tasks={offeredTasks} portions={portions} />}
    </FormSheet>
  );
}

function findOfferedTask(tasks: readonly Task[], dogId: string, time: Date): Task | undefined {
  return findTaskForMeal(
    tasks.filter((task) => task.dog_id === dogId),
    time,
  );
}
