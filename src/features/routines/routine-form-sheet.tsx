import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getDeviceTimeZone, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { listCategoryOptions } from '@/features/tasks';
import {
  FormChoiceField,
  FormDateField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  FormTimeField,
  useZodForm,
} from '@/ui';

import { OfflineScheduleBanner } from './pending-schedule-banners';
import { RecurrenceFields } from './recurrence-fields';
import { END_OPTIONS, getRoutineFormValues, routineFormSchema } from './routine-form';
import type { RoutineFields } from './routines';

interface RoutineFormSheetProps {
  dog: Dog;
  title: string;
  initialFields: RoutineFields;
  submitLabel?: string;
  onSubmit: (fields: RoutineFields) => Promise<void> | void;
  onClose: () => void;
  /** Given for a saved routine, which can also be paused. */
  onDelete?: () => void;
}

export function RoutineFormSheet({ dog, initialFields, ...sheetProps }: RoutineFormSheetProps): ReactElement {
  const { t } = useTranslation('routines');
  const form = useZodForm(routineFormSchema, getRoutineFormValues(initialFields, useToday()));
  const { control } = form;
  const [category, startsOn, end] = useWatch({ control, name: ['category', 'startsOn', 'end'] });

  return (
    <FormSheet form={form} {...sheetProps}>
      <OfflineScheduleBanner />
      {sheetProps.onDelete && (
        <FormSwitchField control={control} name="isPaused" label={t('paused')} hint={t('form.pausedHint')} />
      )}
      <FormTextField control={control} name="title" label={t('form.title')} />
      <FormChoiceField
        control={control}
        name="category"
        label={t('form.category')}
        hint={category === 'medication' ? t('form.medicationHint') : undefined}
        options={listCategoryOptions()}
      />
      <RecurrenceFields />
      <FormTimeField
        control={control}
        name="time"
        label={t('form.time')}
        hint={dog.time_zone === getDeviceTimeZone() ? undefined : t('form.homeTimeHint', { name: dog.name })}
      />
      <FormDateField control={control} name="startsOn" label={t('form.startsOn')} />
      <FormChoiceField
        control={control}
        name="end"
        label={t('form.end')}
        isStretched
        options={END_OPTIONS.map((value) => ({ value, label: t(`form.endOptions.${value}`) }))}
      />
      {end === 'date' && (
        <FormDateField control={control} name="until" label={t('form.until')} minimumDate={startsOn} />
      )}
      {end === 'count' && (
        <FormTextField control={control} name="count" label={t('form.count')} inputMode="numeric" />
      )}
    </FormSheet>
  );
}
