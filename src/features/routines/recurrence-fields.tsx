import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useTranslation } from '@/core/i18n';
import { FormChoiceField, FormTextField } from '@/ui';

import { getFrequency, REPEAT_OPTIONS, type RecurrenceInput } from './recurrence-form';
import { FREQUENCIES } from './rule';
import { WeekdayField } from './weekday-field';

/** Edits the `recurrence` value of the surrounding form, which `parseRecurrence` validates. */
export function RecurrenceFields(): ReactElement {
  const { t } = useTranslation('routines');
  const { control } = useFormContext<{ recurrence: RecurrenceInput }>();
  const recurrence = useWatch({ control, name: 'recurrence' });

  return (
    <>
      <FormChoiceField
        control={control}
        name="recurrence.repeat"
        label={t('form.repeat')}
        options={REPEAT_OPTIONS.map((value) => ({ value, label: t(`form.repeatOptions.${value}`) }))}
        isStretched
      />
      {recurrence.repeat === 'CUSTOM' && (
        <>
          <FormTextField
            control={control}
            name="recurrence.interval"
            label={t('form.interval')}
            suffix={t(`form.units.${recurrence.unit}`)}
            inputMode="numeric"
            selectTextOnFocus
          />
          <FormChoiceField
            control={control}
            name="recurrence.unit"
            label={t('form.unit')}
            options={FREQUENCIES.map((value) => ({ value, label: t(`form.units.${value}`) }))}
            isLabelHidden
            isStretched
          />
        </>
      )}
      {getFrequency(recurrence) === 'WEEKLY' && <WeekdayField />}
    </>
  );
}
