import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { Row } from '@/ui';

import type { HealthConnection } from './use-health-connection';
import { selectAssignableWorkouts } from './workouts';
import { WorkoutsSheet } from './workouts-sheet';

export function WorkoutsRow({
  dogId,
  connection,
}: {
  dogId: string;
  connection: HealthConnection;
}): ReactElement {
  const { t } = useTranslation('activity');
  const activities = useRecords('activities', dogId);
  const [isOpen, setIsOpen] = useState(false);
  const count = selectAssignableWorkouts(connection.workouts, [dogId], activities).length;

  function getSubtitle(): string {
    if (connection.status === 'connected') {
      return count > 0 ? t('health.assignHint', { count }) : t('health.noWorkouts.title');
    }
    return connection.status === 'denied' ? t('health.statuses.denied') : t('health.importHint');
  }

  return (
    <>
      <Row
        icon={HeartbeatIcon}
        tone="prevention"
        title={count > 0 ? t('health.workoutCount', { count }) : t('health.import')}
        subtitle={getSubtitle()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WorkoutsSheet dogId={dogId} connection={connection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
