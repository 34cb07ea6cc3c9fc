import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '@/core/i18n';
import { Button, EmptyState, SkeletonRows } from '@/ui';

import type { HealthConnection } from './use-health-connection';

interface ConnectionNoticeProps {
  connection: HealthConnection;
  /** More buttons. */
  children?: ReactNode;
}

/** Explains the connection's status, and offers the step that follows from it. */
export function ConnectionNotice({ connection, children }: ConnectionNoticeProps): ReactElement {
  const { t } = useTranslation(['activity', 'common', 'ui']);
  const { status, connect, openSettings } = connection;
  if (status === 'loading') {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon={HeartbeatIcon}
      tone={status === 'connected' || status === 'disconnected' ? 'prevention' : 'other'}
      title={t(`health.notices.${status}.title`)}
      message={t(`health.notices.${status}.message`)}
    >
      {status === 'disconnected' && <Button label={t('health.connect')} onPress={connect} />}
      {status === 'failed' && <Button label={t('common:retry')} onPress={connect} />}
      {status === 'denied' && <Button label={t('ui:openSettings')} onPress={openSettings} />}
      {children}
    </EmptyState>
  );
}
