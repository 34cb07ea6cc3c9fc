import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Button, Row, Sheet } from '@/ui';

import { ConnectionNotice } from './connection-notice';
import { useHealthConnection } from './use-health-connection';

/** The Settings row that connects and disconnects the phone's health store. */
export function HealthConnectionRow(): ReactElement {
  const { t } = useTranslation('activity');
  const connection = useHealthConnection();
  const [isOpen, setIsOpen] = useState(false);
  const { status } = connection;
  const canDisconnect = status === 'connected' || status === 'denied' || status === 'failed';
  return (
    <>
      <Row
        icon={HeartbeatIcon}
        tone="prevention"
        title={t('health.title')}
        subtitle={status === 'loading' ? undefined : t(`health.statuses.${status}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('health.title')} onClose={() => setIsOpen(false)}>
          <ConnectionNotice connection={connection}>
            {canDisconnect && (
              <Button variant="secondary" label={t('health.disconnect')} onPress={connection.disconnect} />
            )}
          </ConnectionNotice>
        </Sheet>
      )}
    </>
  );
}
