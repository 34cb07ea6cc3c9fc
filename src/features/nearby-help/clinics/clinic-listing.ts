import { NEAR_DISTANCE_KM, selectPhone, type Clinic, type ClinicFilter } from './clinic';

// About as many cards as one sees without scrolling far.
const TOP_CLINIC_COUNT = 3;

export interface ClinicSection {
  /** Null for a list that needs no heading. */
  titleKey: 'nearestOpen' | 'nearestPractices' | 'emergencyClinics' | null;
  clinics: Clinic[];
}

export interface ClinicListing {
  /** What the search found none of. */
  shortage: 'noneOpen' | 'noEmergency' | null;
  sections: ClinicSection[];
}

/** The server's result for each filter, by distance; undefined while it loads or after it failed. */
export type ResultsByFilter = Partial<Record<ClinicFilter, Clinic[]>>;

/** Null when the loaded `results` do not suffice for `filter`. */
export function buildClinicListing(filter: ClinicFilter, results: ResultsByFilter): ClinicListing | null {
  const builders = { all: listAllClinics, open: listOpenClinics, emergency: listEmergencyClinics };
  return builders[filter](results);
}

/** At night the nearest practices are closed, so the nearest open clinic precedes them. */
function listAllClinics({ all, open }: ResultsByFilter): ClinicListing | null {
  if (!all) {
    return null;
  }
  const nearestOpen = all.find(isOpen) ?? open?.find(isOpen);
  if (!nearestOpen || all.slice(0, TOP_CLINIC_COUNT).includes(nearestOpen)) {
    return { ...buildPlainListing(all), shortage: !nearestOpen && open?.length === 0 ? 'noneOpen' : null };
  }
  return {
    shortage: null,
    sections: [
      { titleKey: 'nearestOpen', clinics: [nearestOpen] },
      { titleKey: 'nearestPractices', clinics: all.filter(({ id }) => id !== nearestOpen.id) },
    ],
  };
}

function listOpenClinics({ all = [], open }: ResultsByFilter): ClinicListing | null {
  const matches = (open ?? all).filter(isOpen);
  if (matches.length > 0) {
    return buildPlainListing(matches);
  }
  return open ? { shortage: 'noneOpen', sections: [selectPracticesToCall(all)] } : null;
}

function listEmergencyClinics({ all = [], emergency }: ResultsByFilter): ClinicListing | null {
  const matches = emergency ?? all.filter((clinic) => clinic.is_emergency);
  if (matches.some(isReachableNearby)) {
    return buildPlainListing(matches);
  }
  const practices = selectPracticesToCall(all.filter(({ id }) => !matches.some((match) => match.id === id)));
  return emergency
    ? { shortage: 'noEmergency', sections: [practices, { titleKey: 'emergencyClinics', clinics: matches }] }
    : null;
}

function buildPlainListing(clinics: Clinic[]): ClinicListing {
  return { shortage: null, sections: [{ titleKey: null, clinics }] };
}

function selectPracticesToCall(clinics: Clinic[]): ClinicSection {
  return { titleKey: 'nearestPractices', clinics: clinics.filter(selectPhone).slice(0, TOP_CLINIC_COUNT) };
}

function isOpen(clinic: Clinic): boolean {
  return clinic.status === 'open';
}

function isReachableNearby(clinic: Clinic): boolean {
  const isReachable = clinic.status !== 'closed' || clinic.emergency_phones.length > 0;
  return isReachable && clinic.distance_km <= NEAR_DISTANCE_KM;
}
