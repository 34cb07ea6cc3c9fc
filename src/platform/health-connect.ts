import {
  aggregateGroupByPeriod,
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import { HealthPermissionError, type HealthSource, type Workout } from '@/core/services';

type Session = RecordResult<'ExerciseSession'>;

const RECORD_TYPES = ['ExerciseSession', 'Steps', 'Distance'] as const;

const WORKOUT_KINDS: Record<number, Workout['kind']> = {
  [ExerciseType.WALKING]: 'walking',
  [ExerciseType.RUNNING]: 'running',
  [ExerciseType.HIKING]: 'hiking',
  [ExerciseType.BIKING]: 'cycling',
};

/** The user grants each record type separately. Throws when neither workouts nor steps are readable. */
async function getReadableTypes(): Promise<Set<string>> {
  await initialize();
  const recordTypes = new Set<string>((await getGrantedPermissions()).map(({ recordType }) => recordType));
  if (!recordTypes.has('ExerciseSession') && !recordTypes.has('Steps')) {
    throw new HealthPermissionError('Health Connect grants neither ExerciseSession nor Steps');
  }
  return recordTypes;
}

function createTimeRange(from: Date, to: Date): { operator: 'between'; startTime: string; endTime: string } {
  return { operator: 'between', startTime: from.toISOString(), endTime: to.toISOString() };
}

async function readSessions(from: Date, to: Date): Promise<Session[]> {
  const sessions: Session[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: createTimeRange(from, to),
      ...(pageToken && { pageToken }),
    });
    sessions.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return sessions;
}

// A session has no distance of its own: the app that recorded it writes separate Distance records.
async function readDistanceKm({ startTime, endTime, metadata }: Session): Promise<number | null> {
  const { DISTANCE } = await aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
  });
  return DISTANCE.inKilometers || null;
}

export const healthConnect: HealthSource = {
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestPermission() {
    await initialize();
    const granted = await requestPermission(
      RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
    );
    return granted.some(({ recordType }) => recordType !== 'Distance') ? 'granted' : 'denied';
  },

  openSettings: async () => openHealthConnectSettings(),

  async readDailySteps(from, to) {
    if (!(await getReadableTypes()).has('Steps')) {
      return [];
    }
    const days = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: createTimeRange(from, to),
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    return (
      days
        .filter(({ result }) => result.COUNT_TOTAL > 0)
        // `startTime` is a local date and time without an offset.
        .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), stepCount: result.COUNT_TOTAL }))
    );
  },

  async readWorkouts(from, to) {
    const readableTypes = await getReadableTypes();
    const sessions = readableTypes.has('ExerciseSession') ? await readSessions(from, to) : [];
    const workouts: Workout[] = [];
    for (const session of sessions) {
      if (session.metadata?.id) {
        workouts.push({
          id: session.metadata.id,
          kind: WORKOUT_KINDS[session.exerciseType] ?? 'other',
          startAt: new Date(session.startTime),
          endAt: new Date(session.endTime),
          distanceKm: readableTypes.has('Distance') ? await readDistanceKm(session) : null,
        });
      }
    }
    return workouts;
  },
};
