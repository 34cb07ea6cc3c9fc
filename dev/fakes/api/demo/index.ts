import { addMonths, getDeviceTimeZone } from '@/core/format';

import { ANNA, BEN, BRUNO, buildDog, buildMember, LUNA } from '../builders';
import { FakeApi } from '../fake-api';

import { buildMealRecords, buildMedicationRecords } from './care';
import { buildActivityRecords, buildHealthRecords } from './history';

/** The API fake with a sample household, for `npm run demo`. */
export function createDemoApi(): FakeApi {
  const time_zone = getDeviceTimeZone();
  const bruno = buildDog({
    ...BRUNO,
    time_zone,
    breed: 'Golden Retriever',
    birth_date: addMonths(new Date(), -76),
    allergies: ['Chicken'],
    conditions: ['Hip dysplasia'],
  });
  const luna = buildDog({ ...LUNA, time_zone, breed: 'Beagle', birth_date: addMonths(new Date(), -29) });
  const dogs = [bruno, luna];
  const api = new FakeApi(ANNA, {
    dogs,
    members: dogs.flatMap((dog) => [buildMember(dog, ANNA), buildMember(dog, BEN)]),
  });
  [
    buildMealRecords(bruno, 180),
    buildMealRecords(luna, 90),
    buildMedicationRecords(bruno),
    buildHealthRecords(bruno, 28.4),
    buildHealthRecords(luna, 11.2),
    ...dogs.map(buildActivityRecords),
  ].forEach((records) => api.records.put(records));
  return api;
}
