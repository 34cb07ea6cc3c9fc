import { router } from 'expo-router';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { IconButton } from '@/ui';

export function PassButton({ dog, hasLabel = true }: { dog: Dog; hasLabel?: boolean }): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <IconButton
      icon={IdentificationCardIcon}
      label={hasLabel ? t('pass') : undefined}
      accessibilityLabel={t('openPass', { name: dog.name })}
      onPress={() => router.push(`/dogs/${dog.id}/pass`)}
    />
  );
}
