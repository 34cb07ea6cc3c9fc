import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatDayAndTime,
  formatDistance,
  formatDuration,
  formatTime,
  joinDetails,
  useToday,
} from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { CheckCircle, PressableScale, Row, spacing, Tag } from '@/ui';

import { getDurationMin } from '../activity';

import type { AssignableWorkout } from './workouts';

interface WorkoutRowProps {
  item: AssignableWorkout;
  isSelected: boolean;
  onToggle: () => void;
}

export function WorkoutRow({ item, isSelected, onToggle }: WorkoutRowProps): ReactElement {
  const { t } = useTranslation('activity');
  const today = useToday();
  const { workout, overlappingActivity } = item;
  const duration = formatDuration(getDurationMin(workout.startAt, workout.endAt));
  return (
    <PressableScale role="checkbox" aria-checked={isSelected} haptic="selection" onPress={onToggle}>
      <Row
        title={joinDetails([t(`health.workoutKinds.${workout.kind}`), duration])}
        subtitle={joinDetails([
          formatDayAndTime(workout.startAt, today),
          workout.distanceKm ? formatDistance(workout.distanceKm) : null,
        ])}
        trailing={<CheckCircle state={isSelected ? 'done' : 'open'} />}
      >
        {overlappingActivity && (
          <View style={styles.warning}>
            <Tag
              tone="warning"
              icon={WarningIcon}
              label={t(`health.overlaps.${overlappingActivity.kind}`, {
                time: formatTime(overlappingActivity.start_at),
              })}
            />
          </View>
        )}
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ warning: { marginTop: spacing.xs } });
