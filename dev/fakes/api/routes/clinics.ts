import type { Schemas } from '@/core/api';
import { addDays } from '@/core/format';

import type { FakeResponse, FakeRoute, RouteRequest } from '../route';

type Clinic = Schemas['Clinic'];

const HAMBURG: Schemas['Place'] = {
  name: 'Hamburg',
  nearby_city: null,
  country_code: 'DE',
  lat: 53.551,
  lng: 9.993,
};

export function buildClinic(fields: Partial<Clinic> = {}): Clinic {
  return {
    id: 'node-1',
    name: 'Sample Practice',
    address: 'Musterstraße 1, 20095 Hamburg',
    phones: ['040 66969 101'],
    emergency_phones: [],
    website: null,
    is_emergency: false,
    lat: 53.5562,
    lng: 10.0018,
    distance_km: 0.8,
    opening_hours: null,
    status: 'unknown',
    next_change_at: null,
    status_comment: null,
    is_holiday: false,
    ...fields,
  };
}

const CLINICS = [
  buildClinic(),
  buildClinic({
    id: 'node-2',
    name: 'Sample Animal Hospital',
    address: 'Musterallee 24, 22085 Hamburg',
    phones: ['040 66969 102'],
    emergency_phones: ['040 66969 112'],
    is_emergency: true,
    lat: 53.5722,
    lng: 10.0235,
    distance_km: 3.1,
    opening_hours: '24/7',
    status: 'open',
  }),
];

function listClinics({ query }: RouteRequest): FakeResponse {
  const results = CLINICS.filter(
    (clinic) =>
      (String(query.only_open) !== 'true' || clinic.status === 'open') &&
      (String(query.only_emergency) !== 'true' || clinic.is_emergency),
  );
  return { status: 200, data: { results } };
}

/** The only sample with hours is always open. */
function getHours(): FakeResponse {
  const days = Array.from({ length: 7 }, (_, dayOffset): Schemas['OpeningDay'] => ({
    date: addDays(new Date(), dayOffset),
    is_holiday: false,
    periods: [{ start: '00:00:00', end: '00:00:00', status: 'open', comment: null }],
  }));
  return { status: 200, data: { days } };
}

function listPlaces({ query }: RouteRequest): FakeResponse {
  const isMatch = HAMBURG.name.toLowerCase().startsWith(String(query.query).toLowerCase());
  return { status: 200, data: { results: isMatch ? [HAMBURG] : [] } };
}

export const clinicRoutes: FakeRoute[] = [
  { method: 'get', pattern: '/clinics', handle: listClinics },
  { method: 'get', pattern: '/clinics/{id}/hours', handle: getHours },
  { method: 'get', pattern: '/places', handle: listPlaces },
];
