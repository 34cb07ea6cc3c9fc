import { z } from 'zod';

import type { Preference } from '@/core/sync';

const plainTimeSchema = z.string().regex(/^\d\d:\d\d$/);

const reminderSettingsSchema = z.object({
  mutedCategories: z.array(z.string()),
  mutedDogIds: z.array(z.string()),
  /** Whether another member's completion or skip of a task is presented. */
  isTaskDoneEnabled: z.boolean(),
  quietHours: z.object({
    isEnabled: z.boolean(),
    start: plainTimeSchema,
    end: plainTimeSchema,
    isMedicationExempt: z.boolean(),
  }),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const REMINDER_SETTINGS: Preference<ReminderSettings> = {
  key: 'reminder-settings',
  schema: reminderSettingsSchema,
  defaultValue: {
    mutedCategories: [],
    mutedDogIds: [],
    isTaskDoneEnabled: true,
    quietHours: { isEnabled: false, start: '22:00', end: '07:00', isMedicationExempt: true },
  },
};

export const IS_PROMPT_ANSWERED: Preference<boolean> = {
  key: 'is-reminder-prompt-answered',
  schema: z.boolean(),
  defaultValue: false,
};

export const IS_EXACT_ALARM_PROMPT_ANSWERED: Preference<boolean> = {
  ...IS_PROMPT_ANSWERED,
  key: 'is-exact-alarm-prompt-answered',
};
