import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { usePreference } from '@/core/sync';
import { Banner } from '@/ui';

import { REMINDER_SETTINGS } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

/** Renders only while this phone gives no reminders for medication. */
export function DoseReminderBanner(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { status } = useNotificationPermission();
  const [{ mutedCategories }] = usePreference(REMINDER_SETTINGS);

  if (status === null || (status === 'granted' && !mutedCategories.includes('medication'))) {
    return null;
  }
  return (
    <Banner
      icon={BellSlashIcon}
      tone="warning"
      message={t('dosesOff.message')}
      action={{ label: t('dosesOff.turnOn'), onPress: () => router.push('/settings/notifications') }}
    />
  );
}
