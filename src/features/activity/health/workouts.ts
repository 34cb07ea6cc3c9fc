import { roundTo } from '@/core/format';
import type { Workout } from '@/core/services';

import {
  buildActivity,
  buildNote,
  findOverlap,
  getDurationMin,
  isPossibleSpeed,
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MIN_DISTANCE_KM,
  type Activity,
} from '../activity';

export interface AssignableWorkout {
  workout: Workout;
  /** Those of the given dogs that do not have the workout yet. */
  dogIds: string[];
  /** An activity of one of those dogs at the same time, which may be the same walk. */
  overlappingActivity: Activity | undefined;
}

/** The workouts that at least one of `dogIds` lacks, newest first. `activities` are those dogs' records. */
export function selectAssignableWorkouts(
  workouts: readonly Workout[],
  dogIds: string[],
  activities: readonly Activity[],
): AssignableWorkout[] {
  return workouts
    .filter((workout) => getDurationMin(workout.startAt, workout.endAt) <= MAX_DURATION_MIN)
    .sort((first, second) => second.startAt.getTime() - first.startAt.getTime())
    .map((workout) => {
      const imports = activities.filter((activity) => activity.health_sample_id === workout.id);
      const openDogIds = dogIds.filter((dogId) => !imports.some((activity) => activity.dog_id === dogId));
      const period = {
        start_at: workout.startAt.toISOString(),
        duration_min: getDurationMin(workout.startAt, workout.endAt),
      };
      const [overlappingActivity] = openDogIds.flatMap(
        (dog_id) => findOverlap(activities, { ...period, dog_id }) ?? [],
      );
      return { workout, dogIds: openDogIds, overlappingActivity };
    })
    .filter((item) => item.dogIds.length > 0);
}

/** Omits a distance that the server would reject, such as one from a faulty GPS track. */
export function convertWorkout(workout: Workout, owner: Pick<Activity, 'dog_id' | 'user_id'>): Activity {
  const durationMin = getDurationMin(workout.startAt, workout.endAt);
  const distanceKm = roundTo(workout.distanceKm ?? 0, 2);
  const isPossibleDistance =
    distanceKm >= MIN_DISTANCE_KM &&
    distanceKm <= MAX_DISTANCE_KM &&
    isPossibleSpeed(distanceKm, durationMin);
  return buildActivity({
    ...owner,
    kind: workout.kind === 'walking' || workout.kind === 'running' ? 'walk' : 'outing',
    start_at: workout.startAt.toISOString(),
    duration_min: durationMin,
    distance_km: isPossibleDistance ? distanceKm : null,
    source: 'health',
    note: buildNote('', workout.id),
    health_sample_id: workout.id,
  });
}
