import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';

import { getTranslator, type Language } from '@/core/i18n';
import type { Icon } from '@/ui';

import type { Task } from './completions';

/** Each category is also the name of its `Tone`. */
export type TaskCategory = Task['category'];

export const CATEGORY_ICONS: Record<TaskCategory, Icon> = {
  feeding: BowlFoodIcon,
  medication: PillIcon,
  appointment: StethoscopeIcon,
  prevention: ShieldCheckIcon,
  activity: PersonSimpleWalkIcon,
  other: PawPrintIcon,
};

export const TASK_CATEGORIES = Object.keys(CATEGORY_ICONS) as TaskCategory[];

export function getCategoryLabel(category: TaskCategory, language?: Language): string {
  return getTranslator('tasks', language)(`categories.${category}`);
}

/** The options of a form's category field. */
export function listCategoryOptions(): {
  value: TaskCategory;
  label: string;
  icon: Icon;
  tone: TaskCategory;
}[] {
  return TASK_CATEGORIES.map((value) => ({
    value,
    label: getCategoryLabel(value),
    icon: CATEGORY_ICONS[value],
    tone: value,
  }));
}
