import { buildClinic } from '../../../../dev/fakes/api/routes/clinics';

import type { Clinic } from './clinic';
import { buildLastSearch } from './last-search';

const PRACTICE = buildClinic({ id: 'practice' });

function buildSearch(all: Clinic[], emergency: Clinic[] = []) {
  return buildLastSearch({ origin: { lat: 53.551, lng: 9.993 }, loadedAtMs: Date.now(), all, emergency });
}

test("the device's position, the distance and the status are not stored", () => {
  expect(buildSearch([{ ...PRACTICE, status: 'open' }])).toEqual({
    foundOn: '2027-01-15',
    place: null,
    clinics: [
      {
        id: 'practice',
        kind: 'other',
        name: 'Sample Practice',
        phone: '040 66969 101',
        address: 'Musterstraße 1, 20095 Hamburg',
        lat: 53.5562,
        lng: 10.0018,
      },
    ],
  });
});

test.each([
  [30, ['hospital', 'practice']],
  [31, ['practice', 'hospital']],
])('with an emergency clinic %d km away, the order is %j', (distance_km, expectedIds) => {
  const hospital = buildClinic({ id: 'hospital', is_emergency: true, distance_km });

  expect(buildSearch([PRACTICE, hospital], [hospital])?.clinics.map(({ id }) => id)).toEqual(expectedIds);
});

test('an emergency clinic beyond the nearest practices is stored', () => {
  const practices = Array.from({ length: 20 }, (_, index) => buildClinic({ id: `practice-${index}` }));
  const hospital = buildClinic({ id: 'hospital', is_emergency: true, distance_km: 12 });

  expect(buildSearch(practices, [hospital])?.clinics[0]?.id).toBe('hospital');
});

test('a search that found no phone number is not stored', () => {
  expect(buildSearch([buildClinic({ phones: [] })])).toBeNull();
});
