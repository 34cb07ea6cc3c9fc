import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useOfflineNote } from '@/features/sync-status';
import { Banner } from '@/ui';

/**
 * Warns of a second meal or dose. While the phone cannot sync, it also says how old its records are, with or without
 * a `message`.
 */
export function RepeatWarning({ message }: { message?: string }): ReactElement | null {
  const offlineNote = useOfflineNote();
  if (!message) {
    return offlineNote ? <Banner icon={CloudSlashIcon} message={offlineNote} /> : null;
  }
  return (
    <Banner icon={WarningIcon} tone="warning" message={offlineNote ? `${message} ${offlineNote}` : message} />
  );
}
