import { addDays, addMonths, countDaysBetween, type PlainDate } from '@/core/format';
import type { Language } from '@/core/i18n';
import type { RecordOf } from '@/core/sync';

import { findCatalogId, normalizeName, translateName } from '../records/common-names';
import { sortNewestFirst } from '../records/sections';

export type Vaccination = RecordOf<'vaccinations'>;

export const DUE_PRESETS = [
  { key: 'fourWeeks', getDueDate: (givenOn: PlainDate): PlainDate => addDays(givenOn, 28) },
  { key: 'oneYear', getDueDate: (givenOn: PlainDate): PlainDate => addMonths(givenOn, 12) },
  { key: 'twoYears', getDueDate: (givenOn: PlainDate): PlainDate => addMonths(givenOn, 24) },
  { key: 'threeYears', getDueDate: (givenOn: PlainDate): PlainDate => addMonths(givenOn, 36) },
] as const;

export type DuePreset = (typeof DUE_PRESETS)[number];

export function getVaccineLabel(name: string, language?: Language): string {
  return translateName('vaccineNames', name, language);
}

/** Newest first; of those given on one day, the one that is due last comes first. */
export function sortVaccinations(vaccinations: readonly Vaccination[]): Vaccination[] {
  const byDueDate = sortNewestFirst(vaccinations, ({ due_on, given_on }) => due_on ?? given_on);
  return sortNewestFirst(byDueDate, ({ given_on }) => given_on);
}

/** The latest vaccination of each name and dog, newest first. */
export function selectLatestVaccinations(vaccinations: readonly Vaccination[]): Vaccination[] {
  const seenKeys = new Set<string>();
  return sortVaccinations(vaccinations).filter(({ dog_id, name }) => {
    const key = `${dog_id}/${findCatalogId('vaccineNames', name) ?? normalizeName(name)}`;
    const isLatest = !seenKeys.has(key);
    seenKeys.add(key);
    return isLatest;
  });
}

/**
 * The name to store for `typedName`. The server matches boosters by name, so "Tollwut" is stored as "Rabies"
 * when the dog's records already use that.
 */
export function resolveVaccineName(typedName: string, vaccinations: readonly Vaccination[]): string {
  const catalogId = findCatalogId('vaccineNames', typedName);
  const sameVaccine = vaccinations.find(({ name }) => findCatalogId('vaccineNames', name) === catalogId);
  return catalogId && sameVaccine ? sameVaccine.name : typedName;
}

export function findDuePreset(givenOn: PlainDate, dueOn: PlainDate | null): DuePreset | undefined {
  return DUE_PRESETS.find((preset) => preset.getDueDate(givenOn) === dueOn);
}

/** Repeats the interval of `previous` from `givenOn`. */
export function getBoosterDueDate(previous: Vaccination, givenOn: PlainDate): PlainDate | null {
  if (previous.due_on === null) {
    return null;
  }
  return (
    findDuePreset(previous.given_on, previous.due_on)?.getDueDate(givenOn) ??
    addDays(givenOn, countDaysBetween(previous.given_on, previous.due_on))
  );
}
