import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { FieldRow, FormChoiceField, FormMultiChoiceField, FormPickerField, FormTextField } from '@/ui';

import { getFrequency, REPEAT_OPTIONS, type RecurrenceInput } from './recurrence-form';
import { FREQUENCIES, WEEKDAYS } from './rule';
import { formatWeekday } from './rule-text';

/** Edits the `recurrence` value of the surrounding form, which `recurrenceSchema` validates. */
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
      />
      {recurrence.repeat === 'CUSTOM' && (
        <FieldRow>
          <FormTextField
            control={control}
            name="recurrence.interval"
            label={t('form.interval')}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.field}
          />
          <FormPickerField
            control={control}
            name="recurrence.unit"
            label={t('form.unit')}
            options={FREQUENCIES.map((value) => ({ value, label: t(`form.units.${value}`) }))}
            style={styles.field}
          />
        </FieldRow>
      )}
      {getFrequency(recurrence) === 'WEEKLY' && (
        <FormMultiChoiceField
          control={control}
          name="recurrence.weekdays"
          label={t('form.weekdays')}
          options={WEEKDAYS.map((value) => ({
            value,
            label: t(`form.weekdayNames.${value}`),
            accessibilityLabel: formatWeekday(value, 'weekday'),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
