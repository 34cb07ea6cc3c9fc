import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { useRef, useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useRecordsOfDogs } from '@/core/sync';
import { DogSelector } from '@/features/dogs';
import { Button, EmptyState, RowGroup, Sheet, Text } from '@/ui';

import { useLogActivities } from '../use-log-activities';

import { ConnectionNotice } from './connection-notice';
import { WORKOUT_WINDOW_DAYS, type HealthConnection } from './use-health-connection';
import { WorkoutRow } from './workout-row';
import { convertWorkout, selectAssignableWorkouts } from './workouts';

interface WorkoutsSheetProps {
  dogId: string;
  connection: HealthConnection;
  onClose: () => void;
}

export function WorkoutsSheet({ dogId, connection, onClose }: WorkoutsSheetProps): ReactElement {
  const { t } = useTranslation(['activity', 'ui']);
  const user = useCurrentUser();
  const logActivities = useLogActivities();
  const [dogIds, setDogIds] = useState([dogId]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // A ref, because several taps can arrive before the next render.
  const isSavingRef = useRef(false);
  const items = selectAssignableWorkouts(connection.workouts, dogIds, useRecordsOfDogs('activities', dogIds));
  const selectedItems = items.filter(({ workout }) => selectedIds.includes(workout.id));
  const count = selectedItems.length;

  function toggleWorkout(workoutId: string): void {
    setSelectedIds((ids) =>
      ids.includes(workoutId) ? ids.filter((id) => id !== workoutId) : [...ids, workoutId],
    );
  }

  async function assignWorkouts(): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const activities = selectedItems.flatMap((item) =>
      item.dogIds.map((id) => convertWorkout(item.workout, { dog_id: id, user_id: user.id })),
    );
    try {
      await logActivities({ activities, message: t('health.assigned', { count }) });
      onClose();
    } catch {
      // WriteNoticeHost reports the storage failure.
      isSavingRef.current = false;
    }
  }

  const assignButton = (
    <Button
      label={count > 0 ? t('health.assign', { count }) : t('health.choose')}
      isDisabled={count === 0}
      onPress={() => void assignWorkouts()}
    />
  );
  const isConnected = connection.status === 'connected';
  return (
    <Sheet title={t('health.workouts')} footer={items.length > 0 && assignButton} onClose={onClose}>
      {!isConnected && <ConnectionNotice connection={connection} />}
      {connection.workouts.length > 0 && <DogSelector value={dogIds} onChange={setDogIds} />}
      {items.length > 0 && (
        <>
          <RowGroup>
            {items.map((item) => (
              <WorkoutRow
                key={item.workout.id}
                item={item}
                isSelected={selectedItems.includes(item)}
                onToggle={() => toggleWorkout(item.workout.id)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="muted">
            {t('health.privacy')}
          </Text>
        </>
      )}
      {isConnected && items.length === 0 && (
        <EmptyState
          icon={HeartbeatIcon}
          tone="prevention"
          title={t('health.noWorkouts.title')}
          message={t(`health.noWorkouts.${connection.workouts.length > 0 ? 'allAssigned' : 'noneFound'}`, {
            dayCount: WORKOUT_WINDOW_DAYS,
          })}
        >
          {/* iOS reports a denied read permission as an empty store. */}
          {connection.workouts.length === 0 && (
            <Button variant="secondary" label={t('ui:openSettings')} onPress={connection.openSettings} />
          )}
        </EmptyState>
      )}
    </Sheet>
  );
}
