import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n';
import { useHasSynced, useIsOffline, usePull } from '@/core/sync';
import { ErrorState, SkeletonRows } from '@/ui';

interface FirstSyncGateProps {
  /** The state that says that there are no records. */
  children: ReactNode;
  skeleton?: ReactNode;
}

/** Holds back `children` until the first pull after sign-in, before which an empty store says nothing. */
export function FirstSyncGate({ children, skeleton = <SkeletonRows /> }: FirstSyncGateProps): ReactNode {
  const { t } = useTranslation('syncStatus');
  const hasSynced = useHasSynced();
  const isOffline = useIsOffline();
  const pull = usePull();
  if (hasSynced) {
    return children;
  }
  return isOffline ? (
    <ErrorState icon={CloudSlashIcon} message={t('firstSyncFailed')} onRetry={pull} />
  ) : (
    skeleton
  );
}
