import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { useTranslation } from '@/core/i18n';
import { usePreference, useRecords, type Preference } from '@/core/sync';
import { Row } from '@/ui';

import type { HealthConnection } from './use-health-connection';
import { selectAssignableWorkouts } from './workouts';
import { WorkoutsSheet } from './workouts-sheet';

// When the list was last closed. A workout that was left unassigned then was probably without the dog.
const REVIEWED_AT_MS: Preference<number> = {
  key: 'workouts-reviewed-at',
  schema: z.number(),
  defaultValue: 0,
};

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
  const [reviewedAtMs, setReviewedAtMs] = usePreference(REVIEWED_AT_MS);
  const newWorkouts = connection.workouts.filter(({ endAt }) => endAt.getTime() > reviewedAtMs);
  const count = selectAssignableWorkouts(newWorkouts, [dogId], activities).length;

  function closeSheet(): void {
    setIsOpen(false);
    if (connection.workouts.length > 0) {
      void setReviewedAtMs(Date.now());
    }
  }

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
      {isOpen && <WorkoutsSheet dogId={dogId} connection={connection} onClose={closeSheet} />}
    </>
  );
}
