import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { useDogs } from '@/core/sync';
import { DogAvatar } from '@/features/dogs';
import { CATEGORY_ICONS, getCategoryLabel, TASK_CATEGORIES } from '@/features/tasks';
import {
  PermissionNotice,
  Row,
  RowGroup,
  Section,
  sizes,
  StackScreen,
  SwitchRow,
  useIsLargeText,
} from '@/ui';

import { QuietHoursSection } from './quiet-hours-section';
import { useNotificationPermission } from './use-notification-permission';
import { useReminderSettings } from './use-reminder-settings';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { openExactAlarmSettings } = useServices().notifications;
  const { status, requestPermission } = useNotificationPermission();
  const { settings, updateSettings, setMuted } = useReminderSettings();
  const isLargeText = useIsLargeText();
  const dogs = useDogs();
  const categoryHints: Record<string, string> = {
    appointment: t('settings.appointmentHint'),
    medication: t('settings.medicationHint'),
  };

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

      {dogs.length > 0 && (
        <Section title={t('settings.dogs')}>
          <RowGroup>
            {dogs.map((dog) => {
              const isMuted = settings.mutedDogIds.includes(dog.id);
              return (
                <SwitchRow
                  key={dog.id}
                  leading={isLargeText ? undefined : <DogAvatar dog={dog} size={sizes.tile} />}
                  label={dog.name}
                  hint={isMuted ? t('settings.mutedDogHint') : undefined}
                  value={!isMuted}
                  onChange={(isEnabled) => setMuted('mutedDogIds', dog.id, !isEnabled)}
                />
              );
            })}
          </RowGroup>
        </Section>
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
              onChange={(isEnabled) => setMuted('mutedCategories', category, !isEnabled)}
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
            onChange={(isTaskDoneEnabled) => updateSettings({ isTaskDoneEnabled })}
          />
        </RowGroup>
      </Section>

      <QuietHoursSection
        quietHours={settings.quietHours}
        onChange={(changes) => updateSettings({ quietHours: { ...settings.quietHours, ...changes } })}
      />
    </StackScreen>
  );
}
