import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import { toPlainDate } from '@/core/format';
import { HealthPermissionError, type HealthSource, type Workout } from '@/core/services';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const AUTHORIZATION = { toRead: [STEP_COUNT, 'HKWorkoutTypeIdentifier'] } as const;
const UNLIMITED = 0;

const WORKOUT_KINDS: Partial<Record<WorkoutActivityType, Workout['kind']>> = {
  [WorkoutActivityType.walking]: 'walking',
  [WorkoutActivityType.running]: 'running',
  [WorkoutActivityType.hiking]: 'hiking',
  [WorkoutActivityType.cycling]: 'cycling',
};

// A query before the first authorization request crashes the app.
async function assertAuthorizationRequested(): Promise<void> {
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  if (status !== AuthorizationRequestStatus.unnecessary) {
    throw new HealthPermissionError(`HealthKit authorization has request status=${status}`);
  }
}

export const healthKit: HealthSource = {
  isAvailable: () => isHealthDataAvailableAsync(),

  async requestPermission() {
    return (await requestAuthorization(AUTHORIZATION)) ? 'granted' : 'denied';
  },

  async openSettings() {
    // The app's page in Settings has no health switches; the Health app has.
    await openURL('x-apple-health://');
  },

  async readDailySteps(from, to) {
    await assertAuthorizationRequested();
    // A statistics query counts steps once when both an iPhone and a watch recorded them.
    const days = await queryStatisticsCollectionForQuantity(
      STEP_COUNT,
      ['cumulativeSum'],
      from,
      { day: 1 },
      { filter: { date: { startDate: from, endDate: to, strictStartDate: true } }, unit: 'count' },
    );
    return days.flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity
        ? [{ date: toPlainDate(startDate), stepCount: Math.round(sumQuantity.quantity) }]
        : [],
    );
  },

  async readWorkouts(from, to) {
    await assertAuthorizationRequested();
    const samples = await queryWorkoutSamples({
      filter: { date: { startDate: from, endDate: to, strictStartDate: true } },
      limit: UNLIMITED,
    });
    return samples.map(({ uuid, workoutActivityType, startDate, endDate, totalDistance }) => ({
      id: uuid,
      kind: WORKOUT_KINDS[workoutActivityType] ?? 'other',
      startAt: startDate,
      endAt: endDate,
      // The library reports `totalDistance` in metres.
      distanceKm: totalDistance?.quantity ? totalDistance.quantity / 1000 : null,
    }));
  },
};
