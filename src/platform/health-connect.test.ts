import * as HealthConnect from 'react-native-health-connect';

import { HealthPermissionError } from '@/core/services';

import { healthConnect } from './health-connect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  aggregateGroupByPeriod: jest.fn(),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const FROM = new Date('2027-01-11T00:00:00+01:00');
const TO = new Date('2027-01-18T00:00:00+01:00');

function createPermissions(...recordTypes: HealthConnect.RecordType[]) {
  return recordTypes.map((recordType) => ({ accessType: 'read' as const, recordType }));
}

function createSession(id: string) {
  return {
    metadata: { id, dataOrigin: 'com.example.watch' },
    exerciseType: 79,
    startTime: '2027-01-12T08:00:00Z',
    endTime: '2027-01-12T08:40:00Z',
  };
}

beforeEach(() => {
  library.getGrantedPermissions.mockResolvedValue(createPermissions('ExerciseSession', 'Steps', 'Distance'));
  library.readRecords.mockResolvedValue({ records: [createSession('a')] });
  library.aggregateRecord.mockResolvedValue({ DISTANCE: { inKilometers: 3.1 } } as never);
});

test.each([
  ['SDK_AVAILABLE', true],
  ['SDK_UNAVAILABLE', false],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', false],
] as const)('%s gives isAvailable=%s', async (status, expected) => {
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus[status]);

  expect(await healthConnect.isAvailable()).toBe(expected);
});

test.each([
  [[], 'denied'],
  [['Distance'], 'denied'],
  [['Steps'], 'granted'],
] as const)('a request that grants %j is %s', async (recordTypes, expected) => {
  library.requestPermission.mockResolvedValue(createPermissions(...recordTypes));

  expect(await healthConnect.requestPermission()).toBe(expected);
});

test.each(['readWorkouts', 'readDailySteps'] as const)('%s throws after a revocation', async (name) => {
  library.getGrantedPermissions.mockResolvedValue([]);

  await expect(healthConnect[name](FROM, TO)).rejects.toThrow(HealthPermissionError);
});

test('maps a session with its distance', async () => {
  expect(await healthConnect.readWorkouts(FROM, TO)).toEqual([
    {
      id: 'a',
      kind: 'walking',
      startAt: new Date('2027-01-12T08:00:00Z'),
      endAt: new Date('2027-01-12T08:40:00Z'),
      distanceKm: 3.1,
    },
  ]);
});

test('reads workouts without the Distance permission', async () => {
  library.getGrantedPermissions.mockResolvedValue(createPermissions('ExerciseSession'));

  expect(await healthConnect.readWorkouts(FROM, TO)).toMatchObject([{ id: 'a', distanceKm: null }]);
});

test('reads every page of sessions', async () => {
  library.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken ? { records: [createSession('b')] } : { records: [createSession('a')], pageToken: 'next' },
  );

  expect(await healthConnect.readWorkouts(FROM, TO)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

test('reports steps by local date and omits days without samples', async () => {
  library.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-01-11T00:00', endTime: '2027-01-12T00:00', result: { COUNT_TOTAL: 7310 } },
    { startTime: '2027-01-12T00:00', endTime: '2027-01-13T00:00', result: { COUNT_TOTAL: 0 } },
  ] as never);

  expect(await healthConnect.readDailySteps(FROM, TO)).toEqual([{ date: '2027-01-11', stepCount: 7310 }]);
});
