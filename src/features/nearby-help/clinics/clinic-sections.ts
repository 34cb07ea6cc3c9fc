import { NEAR_DISTANCE_KM, selectPhone, type Clinic, type ClinicFilter } from './clinic';

const FALLBACK_PRACTICE_COUNT = 3;

export interface ClinicSections {
  /** The clinics that pass the filter. */
  matches: Clinic[];
  /** Practices to call instead; null when `matches` offers help nearby. */
  fallbackPractices: Clinic[] | null;
}

function isReachableNearby(clinic: Clinic): boolean {
  const isReachable = clinic.status !== 'closed' || clinic.emergency_phones.length > 0;
  return isReachable && clinic.distance_km <= NEAR_DISTANCE_KM;
}

/** `nearestClinics` is the result without a filter. */
export function buildClinicSections(
  filter: ClinicFilter,
  filteredClinics: Clinic[],
  nearestClinics: Clinic[],
): ClinicSections {
  const matches = filteredClinics.filter((clinic) => filter !== 'open' || clinic.status === 'open');
  const hasHelp = { all: true, open: matches.length > 0, emergency: matches.some(isReachableNearby) }[filter];
  if (hasHelp) {
    return { matches, fallbackPractices: null };
  }
  const matchIds = new Set(matches.map((clinic) => clinic.id));
  const callablePractices = nearestClinics.filter(
    (clinic) => selectPhone(clinic) && !matchIds.has(clinic.id),
  );
  return { matches, fallbackPractices: callablePractices.slice(0, FALLBACK_PRACTICE_COUNT) };
}
