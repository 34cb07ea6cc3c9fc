import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { usePreference } from '@/core/sync';
import { Banner } from '@/ui';

import { REMINDER_SETTINGS } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

/** Renders only while this phone gives no reminders for the dog's medication. */
export function DoseReminderBanner({ dogId }: { dogId: string }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { status } = useNotificationPermission();
  const [{ mutedCategories, mutedDogIds }] = usePreference(REMINDER_SETTINGS);
  const isMuted = mutedCategories.includes('medication') || mutedDogIds.includes(dogId);

  if (status === null || (status === 'granted' && !isMuted)) {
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
