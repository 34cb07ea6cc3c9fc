import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { usePreference } from '@/core/sync';
import { CATEGORY_ICONS, getCategoryLabel, TASK_CATEGORIES } from '@/features/tasks';
import { PermissionNotice, Row, RowGroup, Section, StackScreen, SwitchRow } from '@/ui';

import { QuietHoursSection } from './quiet-hours-section';
import { REMINDER_SETTINGS } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { openExactAlarmSettings } = useServices().notifications;
  const { status, requestPermission } = useNotificationPermission();
  const [settings, setSettings] = usePreference(REMINDER_SETTINGS);
  const categoryHints: Record<string, string> = {
    appointment: t('settings.appointmentHint'),
    medication: t('settings.medicationHint'),
  };

  function setCategoryEnabled(category: string, isEnabled: boolean): void {
    const otherCategories = settings.mutedCategories.filter((muted) => muted !== category);
    void setSettings({
      ...settings,
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <StackScreen title={t('settings.title')} fallbackHref="/settings">
      {status === 'undetermined' && (
        <PermissionNotice
          icon={BellRingingIcon}
          title={t('prompt.title')}
          message={t('prompt.message')}
          requestAction={{ label: t('prompt.allow'), onPress: requestPermission }}
        />
      )}
      {status === 'denied' && (
        <PermissionNotice icon={BellSlashIcon} title={t('denied.title')} message={t('denied.message')} />
      )}
      {status === 'granted' && openExactAlarmSettings && (
        <RowGroup>
          <Row
            icon={AlarmIcon}
            tone="primary"
            title={t('exactAlarms.title')}
            subtitle={t('exactAlarms.message')}
            onPress={() => void openExactAlarmSettings()}
          />
        </RowGroup>
      )}

      <Section title={t('settings.reminders')}>
        <RowGroup>
          {TASK_CATEGORIES.map((category) => (
            <SwitchRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              tone={category}
              label={getCategoryLabel(category)}
              hint={categoryHints[category]}
              value={!settings.mutedCategories.includes(category)}
              onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
            />
          ))}
        </RowGroup>
      </Section>

      <Section title={t('settings.pack')}>
        <RowGroup>
          <SwitchRow
            icon={UsersThreeIcon}
            tone="primary"
            label={t('settings.taskDone')}
            hint={t('settings.taskDoneHint')}
            value={settings.isTaskDoneEnabled}
            onChange={(isTaskDoneEnabled) => void setSettings({ ...settings, isTaskDoneEnabled })}
          />
        </RowGroup>
      </Section>

      <QuietHoursSection
        quietHours={settings.quietHours}
        onChange={(changes) =>
          void setSettings({ ...settings, quietHours: { ...settings.quietHours, ...changes } })
        }
      />
    </StackScreen>
  );
}
