import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsSyncBlocked } from '@/core/sync';
import { Banner } from '@/ui';

import { usePendingSchedules } from './pending-schedules';

/** Names the routines and medications that a list of tasks lacks. Without `dogId`, those of all dogs. */
export function PendingScheduleBanner({ dogId }: { dogId?: string }): ReactElement | null {
  const { t } = useTranslation('routines');
  const names = usePendingSchedules()
    .filter((schedule) => dogId === undefined || schedule.dogId === dogId)
    .map(({ name }) => name);
  if (names.length === 0) {
    return null;
  }
  const message = t('pending.saved', { names: formatList([...new Set(names)]) });
  return <Banner icon={BellSlashIcon} tone="warning" message={message} />;
}

/** Says before a schedule is saved that it cannot take effect yet. */
export function OfflineScheduleBanner(): ReactElement | null {
  const { t } = useTranslation('routines');
  return useIsSyncBlocked() ? (
    <Banner icon={BellSlashIcon} tone="warning" message={t('pending.beforeSaving')} />
  ) : null;
}
