import {
  formatDate,
  formatDateTime,
  formatNumber,
  formatTime,
  formatWeight,
  getRegion,
  joinDetails,
  toPlainDate,
  type PlainDate,
} from '@/core/format';
import { getTranslator, type Language } from '@/core/i18n';
import type { Dog, RecordOf } from '@/core/sync';
import { getVaccineLabel, selectLatestVaccinations, sortWeights } from '@/features/health';
import { describeMedicationSchedule, selectCurrentMedications } from '@/features/medications';
import { sortContacts } from '@/features/nearby-help';
import { listGivenDoses } from '@/features/tasks';

import { buildDogProfile, type DogProfile, type ProfileField } from '../dog-profile';

export interface PassRecords {
  dog: Dog;
  contacts: readonly RecordOf<'contacts'>[];
  medications: readonly RecordOf<'medications'>[];
  tasks: readonly RecordOf<'tasks'>[];
  vaccinations: readonly RecordOf<'vaccinations'>[];
  weights: readonly RecordOf<'weights'>[];
  lastSyncedAt: string | null;
  today: PlainDate;
}

export interface VaccineText {
  name: string;
  givenOn: string;
  dueOn: string | null;
}

/** The pass as text in one language, for the screen and both PDFs. */
export interface PassContent extends DogProfile {
  weight: ProfileField;
  medications: { name: string; dose: string; schedule: string; lastGiven: string | null }[];
  vaccines: VaccineText[];
  contacts: RecordOf<'contacts'>[];
  lastUpdated: string | null;
}

export function buildPassContent(records: PassRecords, language: Language): PassContent {
  const { dog, lastSyncedAt, today } = records;
  const t = getTranslator('clinicPass', language);
  const [weight] = sortWeights(records.weights);
  return {
    ...buildDogProfile(dog, today, language),
    weight: {
      label: joinDetails([t('weight'), weight && formatShortDate(weight.on, today, language)]),
      value: weight ? formatDosingWeight(weight.kg) : null,
    },
    medications: selectCurrentMedications(records.medications, today).map((medication) => ({
      name: medication.name,
      dose: medication.dose,
      schedule: describeMedicationSchedule(medication, language),
      lastGiven: describeLastDose(medication, records, language),
    })),
    vaccines: selectLatestVaccinations(records.vaccinations).map((item) =>
      describeVaccination(item, language),
    ),
    contacts: sortContacts(records.contacts),
    lastUpdated: lastSyncedAt && t('lastUpdated', { time: formatDateTime(lastSyncedAt, language) }),
  };
}

/** "14 Jan, 19:04", followed by the dose if it differed, as it does after a step of a taper. */
function describeLastDose(
  medication: RecordOf<'medications'>,
  { medications, tasks, today }: PassRecords,
  language: Language,
): string | null {
  const steps = medications.filter(({ course_id }) => course_id === medication.course_id);
  const courseTasks = tasks.filter((task) => steps.some(({ id }) => id === task.medication_id));
  const lastDose = listGivenDoses(courseTasks).at(-1);
  if (!lastDose) {
    return null;
  }
  const { done_at, dose } = lastDose;
  const time = `${formatShortDate(toPlainDate(done_at), today, language)}, ${formatTime(done_at)}`;
  return dose && dose !== medication.dose ? `${time} (${dose})` : time;
}

export function describeVaccination(vaccination: RecordOf<'vaccinations'>, language: Language): VaccineText {
  return {
    name: getVaccineLabel(vaccination.name, language),
    givenOn: formatDate(vaccination.given_on, 'medium', language),
    dueOn: vaccination.due_on && formatDate(vaccination.due_on, 'medium', language),
  };
}

/** Leaves out the year when it is that of `today`. */
export function formatShortDate(date: PlainDate, today: PlainDate, language: Language): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonthShort' : 'medium', language);
}

/** Vets dose by the kilogram, so a weight in pounds also shows its kilograms. */
function formatDosingWeight(kg: number): string {
  return getRegion().weightUnit === 'kg' ? formatWeight(kg) : `${formatWeight(kg)} (${formatNumber(kg)} kg)`;
}
