import {
  addDays,
  compareInstants,
  formatDate,
  formatDuration,
  joinDetails,
  toPlainDate,
  type PlainDate,
} from '@/core/format';
import { getLanguage, getTranslator } from '@/core/i18n';
import type { Dog, RecordOf } from '@/core/sync';
import { buildDogProfile, renderDogPdf } from '@/features/clinic-pass';
import { type Feeding } from '@/features/feeding';
import { formatPortion, isRefused } from '@/features/meals';
import { describeMedicationSchedule, type Medication } from '@/features/medications';
import { sortContacts, type Contact } from '@/features/nearby-help';
import { describeRoutineSchedule } from '@/features/routines';
import { renderPdfTable, type PdfSection } from '@/ui/pdf';

const FOOD_HISTORY_DAYS = 7;

type Routine = RecordOf<'routines'>;
type ColumnName = 'what' | 'when' | 'amount' | 'lastGiven' | 'dose' | 'note' | 'name' | 'phone' | 'address';

const COLUMN_WIDTH_PERCENTS: Partial<Record<ColumnName, number>> = { what: 28, name: 40, dose: 14, note: 20 };

export interface CareSheet {
  dog: Dog;
  routines: readonly Routine[];
  feedings: readonly Feeding[];
  medications: readonly Medication[];
  contacts: readonly Contact[];
  today: PlainDate;
  photoBase64: string | null;
}

/** The page for someone who looks after the dog without the app. */
export function renderCareSheet(sheet: CareSheet): string {
  const t = getTranslator('members');
  const { dog, today } = sheet;
  return renderDogPdf({
    title: t('careSheet.title'),
    profile: buildDogProfile(dog, today, getLanguage()),
    keyFact: { label: t('careSheet.activityGoal'), value: formatDuration(dog.daily_activity_goal_min) },
    photoBase64: sheet.photoBase64,
    sections: [
      buildSection(t('careSheet.routines'), ['what', 'when'], listRoutines(sheet)),
      buildSection(t('careSheet.medications'), ['what', 'dose', 'when', 'note'], listMedications(sheet)),
      buildSection(t('careSheet.food'), ['what', 'amount', 'lastGiven'], listFoods(sheet)),
      buildSection(t('careSheet.contacts'), ['name', 'phone', 'address'], listContacts(sheet)),
    ],
    footer: t('careSheet.footer', { date: formatDate(today) }),
  });
}

function buildSection(title: string, columnNames: ColumnName[], rows: (string | null)[][]): PdfSection {
  const t = getTranslator('members');
  const columns = columnNames.map((name) => ({
    title: t(`careSheet.columns.${name}`),
    widthPercent: COLUMN_WIDTH_PERCENTS[name],
  }));
  return { title, blocks: renderPdfTable({ columns, rows, emptyText: t('careSheet.noneRecorded') }) };
}

/** "Every 2 days" or "monthly" does not tell a reader on which day to start. Null when every day is due. */
function describeNextDate(routines: Routine[], today: PlainDate): string | null {
  const [nextDate] = routines
    .filter(({ rrule, starts_on }) => rrule !== 'FREQ=DAILY' || starts_on > today)
    .flatMap(({ next_due_on }) => next_due_on ?? [])
    .sort();
  return nextDate ? getTranslator('members')('careSheet.nextOn', { date: formatDate(nextDate) }) : null;
}

/** A medication's routines are left out, so that no dose is listed twice. */
function listRoutines({ routines, today }: CareSheet): string[][] {
  return routines
    .filter((routine) => routine.active && routine.next_due_on !== null && routine.medication_id === null)
    .sort((first, second) => first.time.localeCompare(second.time))
    .map((routine) => [
      routine.title,
      joinDetails([describeRoutineSchedule(routine), describeNextDate([routine], today)]),
    ]);
}

/** Includes medications that start later, such as a taper's next step, since the sheet is read for days. */
function listMedications({ medications, routines, today }: CareSheet): (string | null)[][] {
  const t = getTranslator('members');
  return medications
    .filter(({ stopped_at, end_date }) => stopped_at === null && (end_date === null || end_date >= today))
    .sort(
      (first, second) =>
        first.name.localeCompare(second.name) || first.start_date.localeCompare(second.start_date),
    )
    .map((medication) => {
      const { name, dose, note, start_date, end_date } = medication;
      const schedule = joinDetails([
        describeMedicationSchedule(medication),
        start_date > today
          ? t('careSheet.startsOn', { date: formatDate(start_date) })
          : describeNextDate(
              routines.filter(({ medication_id }) => medication_id === medication.id),
              today,
            ),
        end_date !== null && t('careSheet.endsOn', { date: formatDate(end_date) }),
      ]);
      return [name, dose, schedule, note];
    });
}

/** The newest portion of each meal and snack. */
function listFoods({ feedings, today }: CareSheet): string[][] {
  const t = getTranslator('feeding');
  const firstDate = addDays(today, 1 - FOOD_HISTORY_DAYS);
  const recentFeedings = feedings
    .filter(({ kind, at }) => kind !== 'water' && toPlainDate(at) >= firstDate)
    .filter((feeding) => !isRefused(feeding))
    .sort((first, second) => compareInstants(first.at, second.at));
  const newestByFood = new Map(
    recentFeedings.map((item) => [`${item.kind}/${item.label?.toLowerCase()}`, item]),
  );
  return [...newestByFood.values()]
    .sort((first, second) => first.kind.localeCompare(second.kind))
    .map((feeding) => [
      joinDetails([t(`kinds.${feeding.kind}`), feeding.label]),
      formatPortion({ ...feeding, label: null }),
      formatDate(feeding.at, 'dayMonth'),
    ]);
}

function listContacts({ contacts }: CareSheet): (string | null)[][] {
  const t = getTranslator('nearbyHelp');
  return sortContacts(contacts).map(({ kind, name, phone, address }) => [
    joinDetails([name, kind !== 'other' && t(`contactKinds.${kind}`)]),
    phone,
    address,
  ]);
}
