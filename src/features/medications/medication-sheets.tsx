import type { ReactElement } from 'react';
import { z } from 'zod';

import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords, useSubmitWrites } from '@/core/sync';
import { FormSheet, FormTextField, showToast, useZodForm } from '@/ui';

import type { Course, Medication } from './courses';
import {
  getNewMedicationFields,
  getNextStepFields,
  supplyCountSchema,
  type MedicationFields,
} from './medication-form';
import { MedicationFormSheet } from './medication-form-sheet';
import {
  buildCreateMedicationWrite,
  buildNextStepWrites,
  buildUpdateMedicationWrite,
  isOpenEnded,
} from './medication-writes';

interface SheetProps {
  onClose: () => void;
}

interface StepSheetProps extends SheetProps {
  /** The record as it was when the sheet opened, so that only the user's own edits are sent. */
  step: Medication;
}

export function AddMedicationSheet({ dogId, onClose }: SheetProps & { dogId: string }): ReactElement {
  const { t } = useTranslation('medications');
  const today = useToday();
  const submitWrites = useSubmitWrites();

  async function addMedication(fields: MedicationFields): Promise<void> {
    await submitWrites(buildCreateMedicationWrite(dogId, fields));
    showToast({ message: t('toasts.added', { name: fields.name }) });
  }

  return (
    <MedicationFormSheet
      dogId={dogId}
      title={t('add')}
      initialFields={getNewMedicationFields(today)}
      startHint={t('form.startHint')}
      onSubmit={addMedication}
      onClose={onClose}
    />
  );
}

export function EditStepSheet({
  course,
  step,
  onDelete,
  onClose,
}: StepSheetProps & { course: Course; onDelete: () => void }): ReactElement {
  const { t } = useTranslation('medications');
  const tasks = useRecords('tasks', step.dog_id);
  const submitWrites = useSubmitWrites();
  const otherSteps = course.steps.filter(({ id }) => id !== step.id);
  return (
    <MedicationFormSheet
      dogId={step.dog_id}
      title={t(otherSteps.length > 0 ? 'steps.edit' : 'edit')}
      initialFields={step}
      otherSteps={step.stopped_at === null ? otherSteps : []}
      doseHint={t('form.doseChangeHint')}
      onSubmit={(fields) => submitWrites(buildUpdateMedicationWrite(step, fields, tasks))}
      onDelete={onDelete}
      onClose={onClose}
    />
  );
}

export function NextStepSheet({ course, onClose }: SheetProps & { course: Course }): ReactElement {
  const { t } = useTranslation('medications');
  const today = useToday();
  const lastStep = course.steps.at(-1) ?? course.step;
  const tasks = useRecords('tasks', lastStep.dog_id);
  const submitWrites = useSubmitWrites();
  // Saving ends an open-ended step. It keeps at least its first day, and the new step has to come after it.
  const otherSteps = isOpenEnded(lastStep)
    ? [{ ...lastStep, start_date: '', end_date: lastStep.start_date }]
    : course.steps;
  return (
    <MedicationFormSheet
      dogId={lastStep.dog_id}
      title={t('steps.add')}
      initialFields={getNextStepFields(lastStep, today)}
      otherSteps={otherSteps}
      doseHint={t('steps.previousDose', { dose: lastStep.dose })}
      startHint={isOpenEnded(lastStep) ? t('steps.endsPrevious') : undefined}
      onSubmit={(fields) => submitWrites(...buildNextStepWrites(lastStep, fields, tasks))}
      onClose={onClose}
    />
  );
}

const supplyFormSchema = z.object({ supply_count: supplyCountSchema });

export function SupplySheet({ step, onClose }: StepSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const submitWrites = useSubmitWrites();
  const form = useZodForm(supplyFormSchema, { supply_count: step.supply_count?.toString() ?? '' });
  return (
    <FormSheet
      title={t('supply.title')}
      form={form}
      onSubmit={(changes) => submitWrites(buildUpdateMedicationWrite(step, changes, []))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="supply_count"
        label={t('supply.count')}
        hint={t('supply.hint')}
        inputMode="numeric"
        selectTextOnFocus
        autoFocus
      />
    </FormSheet>
  );
}
