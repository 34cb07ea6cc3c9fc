import { useRecord } from '@/core/sync';
import type { Icon } from '@/ui';

import { CATEGORY_ICONS } from './categories';
import type { Task } from './completions';
import { FORM_ICONS } from './doses/medication-icons';

/** The icon of the medication's form for a dose, and otherwise that of the category. */
export function useTaskIcon(task: Task): Icon {
  const form = useRecord('medications', task.dog_id, task.medication_id)?.form;
  return form ? FORM_ICONS[form] : CATEGORY_ICONS[task.category];
}
