import { addDays, type PlainDate } from '@/core/format';
import { getTranslator } from '@/core/i18n';

import type { RoutineFields } from './routines';

const TEMPLATES = {
  breakfast: { category: 'feeding', rrule: 'FREQ=DAILY', time: '08:00:00' },
  dinner: { category: 'feeding', rrule: 'FREQ=DAILY', time: '18:00:00' },
  walk: { category: 'activity', rrule: 'FREQ=DAILY', time: '07:30:00' },
  deworming: { category: 'prevention', rrule: 'FREQ=MONTHLY;INTERVAL=3', time: '09:00:00' },
  tickProtection: { category: 'prevention', rrule: 'FREQ=MONTHLY', time: '09:00:00' },
  grooming: { category: 'other', rrule: 'FREQ=WEEKLY;BYDAY=SU', time: '17:00:00' },
} satisfies Record<string, Pick<RoutineFields, 'category' | 'rrule' | 'time'>>;

export type TemplateKey = keyof typeof TEMPLATES;

export interface TemplateDraft {
  key: TemplateKey;
  fields: RoutineFields;
  isSelected: boolean;
}

/** Omits the templates whose title, in either language, is in `existingTitles`. */
export function buildTemplateDrafts(existingTitles: string[], today: PlainDate): TemplateDraft[] {
  const isUnused = (key: TemplateKey): boolean =>
    (['en', 'de'] as const).every(
      (language) => !existingTitles.includes(getTranslator('routines', language)(`templates.titles.${key}`)),
    );

  return (Object.keys(TEMPLATES) as TemplateKey[]).filter(isUnused).map((key) => {
    const template = TEMPLATES[key];
    return {
      key,
      fields: {
        ...template,
        title: getTranslator('routines')(`templates.titles.${key}`),
        // A routine creates nothing in the past: starting today after 09:00 would skip a whole period.
        starts_on: template.category === 'prevention' ? addDays(today, 1) : today,
        active: true,
      },
      isSelected: existingTitles.length === 0 && template.category === 'feeding',
    };
  });
}
