import type { ReactElement } from 'react';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { formatTaskTitle, type Task } from '@/features/tasks';
import { FormSwitchField } from '@/ui';

import { listRefusingDogIds, type FeedingFormInput } from './feeding-form';

interface OfferedTasksSwitchProps {
  /** At most one for each dog. */
  tasks: Task[];
  portions: FeedingFormInput['portions'];
}

/** The form's `completesTasks`. The task of a dog that refused its portion is skipped. */
export function OfferedTasksSwitch({ tasks, portions }: OfferedTasksSwitchProps): ReactElement {
  const { t } = useTranslation('feeding');
  const refusingDogIds = listRefusingDogIds(portions);
  const skippedDogNames = useDogs()
    .filter(({ id }) => refusingDogIds.includes(id) && tasks.some((task) => task.dog_id === id))
    .map(({ name }) => name);
  const areAllSkipped = skippedDogNames.length === tasks.length;
  const areSomeSkipped = skippedDogNames.length > 0 && !areAllSkipped;
  return (
    <FormSwitchField
      name="completesTasks"
      label={t(areAllSkipped ? 'skipTasks' : 'completeTasks', {
        tasks: formatList([...new Set(tasks.map(formatTaskTitle))]),
      })}
      hint={areSomeSkipped ? t('skippedFor', { dogs: formatList(skippedDogNames) }) : undefined}
    />
  );
}
