import * as HealthKit from '@kingstinct/react-native-healthkit';

import { HealthPermissionError } from '@/core/services';

import { healthKit } from './health-kit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const FROM = new Date('2027-01-11T00:00:00+01:00');
const TO = new Date('2027-01-18T00:00:00+01:00');
const WALK = {
  uuid: 'A1',
  workoutActivityType: 52,
  startDate: new Date('2027-01-12T08:00:00Z'),
  endDate: new Date('2027-01-12T08:40:00Z'),
  totalDistance: { unit: 'meters', quantity: 3100 },
};

beforeEach(() => {
  jest.clearAllMocks();
  library.getRequestStatusForAuthorization.mockResolvedValue(
    HealthKit.AuthorizationRequestStatus.unnecessary,
  );
});

test('requests read access only', async () => {
  await healthKit.requestPermission();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount', 'HKWorkoutTypeIdentifier'],
  });
});

test.each(['readWorkouts', 'readDailySteps'] as const)(
  '%s throws before the first authorization',
  async (name) => {
    library.getRequestStatusForAuthorization.mockResolvedValue(
      HealthKit.AuthorizationRequestStatus.shouldRequest,
    );

    await expect(healthKit[name](FROM, TO)).rejects.toThrow(HealthPermissionError);
  },
);

test('maps a walk and converts its distance to kilometres', async () => {
  library.queryWorkoutSamples.mockResolvedValue([WALK] as never);

  expect(await healthKit.readWorkouts(FROM, TO)).toEqual([
    { id: 'A1', kind: 'walking', startAt: WALK.startDate, endAt: WALK.endDate, distanceKm: 3.1 },
  ]);
});

test('maps a yoga workout to kind=other without a distance', async () => {
  library.queryWorkoutSamples.mockResolvedValue([
    { ...WALK, workoutActivityType: 57, totalDistance: undefined },
  ] as never);

  expect(await healthKit.readWorkouts(FROM, TO)).toMatchObject([{ kind: 'other', distanceKm: null }]);
});

test('reports whole steps by local date and omits days without samples', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    {
      startDate: new Date('2027-01-10T23:00:00Z'),
      sumQuantity: { unit: 'count', quantity: 7310.4 },
      sources: [],
    },
    { startDate: new Date('2027-01-11T23:00:00Z'), sources: [] },
  ]);

  expect(await healthKit.readDailySteps(FROM, TO)).toEqual([{ date: '2027-01-11', stepCount: 7310 }]);
});
