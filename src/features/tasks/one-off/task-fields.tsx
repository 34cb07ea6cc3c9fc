import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useTranslation } from '@/core/i18n';
import { FormChoiceField, FormDateField, FormSwitchField, FormTextField, FormTimeField } from '@/ui';

import { listCategoryOptions } from '../categories';

import type { TaskValues } from './task-form';

export function TaskFields({ control }: { control: Control<TaskValues, unknown, TaskValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const isAllDay = useWatch({ control, name: 'isAllDay' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titleExample')}
      />
      <FormChoiceField
        control={control}
        name="category"
        label={t('form.category')}
        options={listCategoryOptions()}
      />
      <FormDateField control={control} name="date" label={t('form.date')} />
      <FormSwitchField control={control} name="isAllDay" label={t('allDay')} />
      {!isAllDay && <FormTimeField control={control} name="time" label={t('form.time')} />}
    </>
  );
}
