import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '@/core/i18n';
import { OfflineScheduleBanner, RecurrenceFields } from '@/features/routines';
import { FORM_ICONS, MEDICATION_FORMS } from '@/features/tasks';
import { FormChoiceField, FormDateField, FormSheet, FormSwitchField, FormTextField, useZodForm } from '@/ui';

import type { Medication } from './courses';
import {
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationFields,
} from './medication-form';
import { TimesField } from './times-field';

interface MedicationFormSheetProps {
  dogId: string;
  title: string;
  initialFields: MedicationFields;
  /** The steps of the same course that the period must not overlap. */
  otherSteps?: Medication[];
  doseHint?: string;
  startHint?: string;
  onSubmit: (fields: MedicationFields) => Promise<void>;
  onClose: () => void;
  onDelete?: () => void;
}

export function MedicationFormSheet({
  dogId,
  initialFields,
  otherSteps = [],
  doseHint,
  startHint,
  ...sheetProps
}: MedicationFormSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const form = useZodForm(createMedicationFormSchema(otherSteps), getMedicationFormValues(initialFields));
  const { control } = form;
  const [isAsNeeded, startDate] = useWatch({ control, name: ['isAsNeeded', 'startDate'] });

  return (
    <FormSheet form={form} {...sheetProps}>
      {!isAsNeeded && <OfflineScheduleBanner />}
      <FormTextField control={control} name="name" label={t('form.name')} autoCorrect={false} />
      <FormTextField
        control={control}
        name="dose"
        label={t('form.dose')}
        placeholder={t('form.dosePlaceholder')}
        hint={doseHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="form"
        label={t('form.form')}
        isStretched
        options={MEDICATION_FORMS.map((value) => ({
          value,
          label: t(`forms.${value}`),
          icon: FORM_ICONS[value],
          tone: 'medication',
        }))}
      />
      <FormSwitchField
        control={control}
        name="isAsNeeded"
        label={t('form.asNeeded')}
        hint={t('form.asNeededHint')}
      />
      {!isAsNeeded && (
        <>
          <RecurrenceFields />
          <TimesField dogId={dogId} />
        </>
      )}
      <FormDateField control={control} name="startDate" label={t('form.startDate')} hint={startHint} />
      <FormDateField
        control={control}
        name="endDate"
        label={t('form.endDate')}
        placeholder={t('form.noEnd')}
        minimumDate={startDate}
        isOptional
      />
      <FormTextField
        control={control}
        name="supplyCount"
        label={t('supply.count')}
        hint={t('supply.hint')}
        inputMode="numeric"
        isOptional
      />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
