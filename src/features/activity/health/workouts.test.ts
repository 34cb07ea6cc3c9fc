import { ANNA, BRUNO, LUNA } from '../../../../dev/fakes/api';
import { buildWalk } from '../../../../dev/fakes/api/activity-builders';

import { convertWorkout, selectAssignableWorkouts } from './workouts';

const WORKOUT = {
  id: 'sample-1',
  kind: 'walking',
  startAt: new Date('2027-01-14T15:00:00Z'),
  endAt: new Date('2027-01-14T15:38:10Z'),
  distanceKm: 3.1234,
} as const;
const OWNER = { dog_id: BRUNO.id, user_id: ANNA.id };

test('a workout becomes an activity whose note holds the sample id', () => {
  expect(convertWorkout(WORKOUT, OWNER)).toMatchObject({
    kind: 'walk',
    start_at: '2027-01-14T15:00:00.000Z',
    duration_min: 38,
    distance_km: 3.12,
    source: 'health',
    note: '[health:sample-1]',
  });
});

test.each([null, 0, 0.004, 60])('a distance of %s km in 38 minutes is left out', (distanceKm) => {
  expect(convertWorkout({ ...WORKOUT, distanceKm }, OWNER).distance_km).toBeNull();
});

test('a workout is offered only for the dogs that lack it', () => {
  const activities = [convertWorkout(WORKOUT, OWNER)];

  expect(selectAssignableWorkouts([WORKOUT], [BRUNO.id], activities)).toEqual([]);
  expect(selectAssignableWorkouts([WORKOUT], [BRUNO.id, LUNA.id], activities)).toEqual([
    { workout: WORKOUT, dogIds: [LUNA.id], overlappingActivity: undefined },
  ]);
});

test('a workout of more than 24 hours is not offered', () => {
  const workout = { ...WORKOUT, endAt: new Date('2027-01-15T15:01:00Z') };

  expect(selectAssignableWorkouts([workout], [BRUNO.id], [])).toEqual([]);
});

test.each([
  ['14:30', false],
  ['14:31', true],
  ['15:37', true],
  ['15:38', false],
])('a 30-minute walk from %s overlaps the workout: %s', (time, isOverlapping) => {
  const walk = buildWalk({ start_at: `2027-01-14T${time}:00Z` });

  const [item] = selectAssignableWorkouts([WORKOUT], [BRUNO.id], [walk]);

  expect(item?.overlappingActivity === walk).toBe(isOverlapping);
});
