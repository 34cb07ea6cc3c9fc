import { z } from 'zod';

import { toPlainDate } from '@/core/format';
import type { Preference } from '@/core/sync';

import { CONTACT_KINDS } from '../contacts/contact';

import { NEAR_DISTANCE_KM, selectPhone, toContactDetails, type Clinic, type SearchOrigin } from './clinic';

const MAX_EMERGENCY_CLINIC_COUNT = 3;
const MAX_CLINIC_COUNT = 10;

const lastSearchSchema = z.object({
  foundOn: z.string(),
  /** Null for a search at the device's position, which is not stored. */
  place: z.object({ name: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  /** Without status and distance, which hold only at the time and position of the search. */
  clinics: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(CONTACT_KINDS),
      name: z.string(),
      phone: z.string(),
      address: z.string().nullable(),
      lat: z.number().nullable(),
      lng: z.number().nullable(),
    }),
  ),
});

export type LastSearch = z.output<typeof lastSearchSchema>;

export const LAST_SEARCH: Preference<LastSearch | null> = {
  key: 'last-clinic-search',
  schema: lastSearchSchema.nullable(),
  defaultValue: null,
};

interface SearchResults {
  origin: SearchOrigin;
  loadedAtMs: number;
  /** Both by distance. */
  all: Clinic[];
  emergency: Clinic[];
}

/** Keeps the clinics with a phone number, the near emergency clinics first. Null when none has one. */
export function buildLastSearch({ origin, loadedAtMs, all, emergency }: SearchResults): LastSearch | null {
  const nearEmergencyClinics = [...emergency, ...all].filter(
    (clinic) => clinic.is_emergency && clinic.distance_km <= NEAR_DISTANCE_KM,
  );
  const clinics = selectCallable([
    ...selectCallable(nearEmergencyClinics).slice(0, MAX_EMERGENCY_CLINIC_COUNT),
    ...all,
  ]).slice(0, MAX_CLINIC_COUNT);
  if (clinics.length === 0) {
    return null;
  }
  const { name, lat, lng } = origin;
  return {
    foundOn: toPlainDate(new Date(loadedAtMs)),
    place: name === undefined ? null : { name, lat, lng },
    clinics: clinics.map((clinic) => ({
      ...toContactDetails(clinic),
      id: clinic.id,
      // The kind `vet` reads "Our vet".
      kind: clinic.is_emergency ? 'emergency' : 'other',
    })),
  };
}

/** The distinct `clinics` that have a phone number. */
function selectCallable(clinics: Clinic[]): Clinic[] {
  return [...new Map(clinics.filter(selectPhone).map((clinic) => [clinic.id, clinic])).values()];
}
