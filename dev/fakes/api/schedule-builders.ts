import { toPlainDate } from '@/core/format';
import { createId } from '@/core/id';
import type { RecordOf } from '@/core/sync';

import { BRUNO } from './builders';

export function buildRoutine(fields: Partial<RecordOf<'routines'>> = {}): RecordOf<'routines'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    medication_id: null,
    title: 'Dinner',
    category: 'feeding',
    rrule: 'FREQ=DAILY',
    time: '18:00:00',
    starts_on: '2027-01-01',
    active: true,
    next_due_on: toPlainDate(new Date()),
    ...fields,
  };
}

export function buildMedication(fields: Partial<RecordOf<'medications'>> = {}): RecordOf<'medications'> {
  const id = fields.id ?? createId();
  return {
    id,
    dog_id: BRUNO.id,
    course_id: id,
    name: 'Insulin',
    dose: '8 IU',
    form: 'injection',
    note: null,
    rrule: 'FREQ=DAILY',
    times: ['07:00:00', '19:00:00'],
    start_date: '2027-01-01',
    end_date: null,
    stopped_at: null,
    supply_count: null,
    is_supply_low: false,
    ...fields,
  };
}

/** The fields that a task copies from `medication`, for `buildTask` and `buildDoneTask`. */
export function getDoseFields(
  medication: RecordOf<'medications'>,
  dueAt: string,
): Partial<RecordOf<'tasks'>> {
  const { id, dog_id, name, dose } = medication;
  return { dog_id, medication_id: id, category: 'medication', title: name, dose, due_at: dueAt };
}
