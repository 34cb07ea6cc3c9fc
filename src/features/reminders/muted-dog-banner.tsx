import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDog } from '@/core/sync';
import { Banner } from '@/ui';

import { useReminderSettings } from './use-reminder-settings';

/** Renders only while the dog is muted, so that a member who takes over again turns it on in one tap. */
export function MutedDogBanner({ dogId }: { dogId: string }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const dog = useDog(dogId);
  const { settings, setMuted } = useReminderSettings();

  if (!dog || !settings.mutedDogIds.includes(dogId)) {
    return null;
  }
  return (
    <Banner
      icon={BellSlashIcon}
      message={t('dogMuted', { name: dog.name })}
      action={{ label: t('dosesOff.turnOn'), onPress: () => setMuted('mutedDogIds', dogId, false) }}
    />
  );
}
