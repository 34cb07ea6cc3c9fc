import { HealthPermissionError, type DailySteps, type HealthSource, type Workout } from '@/core/services';
import dayjs from 'dayjs';

import type { FakeDevice } from '../device';

import { createPermissionGate, getPermissionStatus } from './permission-gate';

const STEP_COUNTS_BY_WEEKDAY = [11_240, 7_310, 8_920, 6_480, 9_150, 7_760, 13_030];
const RECENT_WORKOUTS = [
  { kind: 'walking', hour: 15, durationMin: 38, distanceKm: 3.1 },
  { kind: 'running', hour: 11, durationMin: 27, distanceKm: 4.6 },
  { kind: 'hiking', hour: 13, durationMin: 95, distanceKm: 7.4 },
] as const;

function generateWorkouts(): Workout[] {
  return RECENT_WORKOUTS.map(({ kind, hour, durationMin, distanceKm }, index) => {
    const start = dayjs()
      .startOf('day')
      .subtract(index + 1, 'day')
      .hour(hour);
    return {
      id: `sample-${start.format('YYYYMMDD')}-${kind}`,
      kind,
      startAt: start.toDate(),
      endAt: start.add(durationMin, 'minute').toDate(),
      distanceKm,
    };
  });
}

export function createFakeHealthSource(device: FakeDevice): HealthSource {
  function assertPermission(): void {
    const status = getPermissionStatus(device, 'health');
    if (status !== 'granted') {
      throw new HealthPermissionError(`The health permission has status=${status}`);
    }
  }

  return {
    isAvailable: async () => device.state.isHealthAvailable,
    requestPermission: createPermissionGate(device, 'health').requestPermission,
    openSettings: async () => device.appendToLog('openedSettings', 'health'),

    async readDailySteps(from, to) {
      assertPermission();
      const { stepCounts } = device.state;
      const dailySteps: DailySteps[] = [];
      for (let day = dayjs(from); day.isBefore(to) && day.isBefore(dayjs()); day = day.add(1, 'day')) {
        const date = day.format('YYYY-MM-DD');
        const stepCount = stepCounts ? stepCounts[date] : STEP_COUNTS_BY_WEEKDAY[day.day()];
        if (stepCount) {
          dailySteps.push({ date, stepCount });
        }
      }
      return dailySteps;
    },

    async readWorkouts(from, to) {
      assertPermission();
      const workouts =
        device.state.workouts?.map((sample) => ({
          ...sample,
          startAt: new Date(sample.startAt),
          endAt: new Date(sample.endAt),
        })) ?? generateWorkouts();
      return workouts.filter(({ startAt }) => startAt >= from && startAt < to);
    },
  };
}
