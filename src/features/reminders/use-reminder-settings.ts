import { usePreference } from '@/core/sync';

import { REMINDER_SETTINGS, type ReminderSettings } from './reminder-settings';

interface ReminderSettingsEditor {
  settings: ReminderSettings;
  updateSettings: (changes: Partial<ReminderSettings>) => void;
  setMuted: (list: 'mutedCategories' | 'mutedDogIds', value: string, isMuted: boolean) => void;
}

export function useReminderSettings(): ReminderSettingsEditor {
  const [settings, setSettings] = usePreference(REMINDER_SETTINGS);

  function updateSettings(changes: Partial<ReminderSettings>): void {
    void setSettings((current) => ({ ...current, ...changes }));
  }

  return {
    settings,
    updateSettings,
    setMuted(list, value, isMuted) {
      const otherValues = settings[list].filter((muted) => muted !== value);
      updateSettings({ [list]: isMuted ? [...otherValues, value] : otherValues });
    },
  };
}
