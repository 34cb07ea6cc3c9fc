import type { Schemas } from '@/core/api';
import { convertFromKm, DAY_MS, formatDate, formatPlainTime, getRegion } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { Coordinates } from '@/core/services';
import type { Tone } from '@/ui';

import type { ContactDetails } from '../contacts/contact';

export type Clinic = Schemas['Clinic'];
/** `name` is set for a searched place. */
export type SearchOrigin = Coordinates & { name?: string };
export type ClinicFilter = 'all' | 'open' | 'emergency';

/** The server's search radius. */
export const MAX_DISTANCE_KM = 100;
export const NEAR_DISTANCE_KM = 30;

export function getClinicName(clinic: Clinic): string {
  return clinic.name ?? getTranslator('nearbyHelp')('unnamedClinic');
}

/** A status that the server computed is unknown once its `next_change_at` has passed. */
export function expireStatus(clinic: Clinic, now: Date): Clinic {
  const hasExpired = clinic.next_change_at !== null && Date.parse(clinic.next_change_at) <= now.getTime();
  return hasExpired ? { ...clinic, status: 'unknown', next_change_at: null, status_comment: null } : clinic;
}

export function describeStatus(clinic: Clinic, now: Date): { label: string; tone: Tone } {
  const t = getTranslator('nearbyHelp');
  const time = clinic.next_change_at && formatNextChange(clinic.next_change_at, now);
  switch (clinic.status) {
    case 'open':
      return { label: time ? t('status.openUntil', { time }) : t('status.alwaysOpen'), tone: 'activity' };
    case 'closed':
      return { label: time ? t('status.closedUntil', { time }) : t('status.closed'), tone: 'warning' };
    case 'unknown':
      return { label: t(clinic.is_holiday ? 'status.holiday' : 'status.unknown'), tone: 'other' };
  }
}

/** Reads the clinic's wall-clock time from `instant`, which carries the clinic's UTC offset. */
function formatNextChange(instant: string, now: Date): string {
  const time = formatPlainTime(instant.slice(11, 16));
  const dayCount = (Date.parse(instant) - now.getTime()) / DAY_MS;
  if (dayCount < 0.75) {
    return time;
  }
  return `${formatDate(instant.slice(0, 10), dayCount < 6 ? 'weekdayShort' : 'dayMonthShort')} ${time}`;
}

/** The mapped text that explains an unknown status, such as "by appointment". */
export function getStatusNote(clinic: Clinic): string | null {
  const isUnreadable = clinic.status === 'unknown' && !clinic.is_holiday;
  return clinic.status_comment ?? (isUnreadable ? clinic.opening_hours : null);
}

/** The emergency number unless the practice is known to be open. */
export function selectPhone({ status, phones, emergency_phones }: Clinic): string | undefined {
  return status === 'open' ? (phones[0] ?? emergency_phones[0]) : (emergency_phones[0] ?? phones[0]);
}

export function toContactDetails(clinic: Clinic): ContactDetails {
  const { is_emergency, emergency_phones, phones, address, lat, lng } = clinic;
  const phone = emergency_phones[0] ?? phones[0] ?? '';
  return { kind: is_emergency ? 'emergency' : 'vet', name: getClinicName(clinic), phone, address, lat, lng };
}

/** "30 km" or "18 mi", rounded down so that a statement about the radius stays true. */
export function formatRadius(km: number): string {
  return `${Math.floor(convertFromKm(km))}\u00a0${getRegion().distanceUnit}`;
}
