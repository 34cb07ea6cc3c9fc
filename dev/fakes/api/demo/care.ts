import { addDays, combineDateAndTime } from '@/core/format';
import { createId } from '@/core/id';
import type { Dog, RecordOf } from '@/core/sync';

import { ANNA, BEN, buildDoneTask, buildFeeding, buildTask } from '../builders';
import type { RecordSet } from '../record-table';
import { buildMedication, buildRoutine } from '../schedule-builders';

const HISTORY_DAYS = 14;
const HORIZON_DAYS = 30;

type Routine = RecordOf<'routines'>;

function buildDailyRoutine(dog: Dog, fields: Pick<Routine, 'title' | 'time'> & Partial<Routine>): Routine {
  return buildRoutine({ dog_id: dog.id, starts_on: addDays(new Date(), -HISTORY_DAYS), ...fields });
}

/** Past tasks are done, by Anna and Ben in turn; today's dose stays open. */
function buildRoutineTasks(routine: Routine, dose: string | null): RecordOf<'tasks'>[] {
  const { id, dog_id, medication_id, category, title, time, starts_on } = routine;
  return Array.from({ length: HISTORY_DAYS + HORIZON_DAYS }, (_, dayIndex) => {
    const dueAt = combineDateAndTime(addDays(starts_on, dayIndex), time);
    const fields = {
      routine_id: id,
      dog_id,
      medication_id,
      category,
      title,
      dose,
      due_at: dueAt.toISOString(),
    };
    const isDone = dose ? dayIndex < HISTORY_DAYS : dueAt < new Date();
    return isDone ? buildDoneTask(dayIndex % 2 ? BEN : ANNA, fields.due_at, fields) : buildTask(fields);
  });
}

/** Breakfast and dinner, with a logged meal for each past one. */
export function buildMealRecords(dog: Dog, amount: number): RecordSet {
  const routines = [
    buildDailyRoutine(dog, { title: 'Breakfast', time: '08:00:00' }),
    buildDailyRoutine(dog, { title: 'Dinner', time: '18:00:00' }),
  ];
  const tasks = routines.flatMap((routine) => buildRoutineTasks(routine, null));
  const feedings = tasks.flatMap((task) =>
    task.completions.map(({ id, user_id, done_at }) =>
      buildFeeding({ id, user_id, amount, dog_id: dog.id, task_id: task.id, at: done_at }),
    ),
  );
  return { routines, tasks, feedings };
}

export function buildMedicationRecords(dog: Dog): RecordSet {
  const id = createId();
  const dose = '1 tablet';
  const routine = buildDailyRoutine(dog, {
    title: 'Joint tablet',
    time: '09:00:00',
    category: 'medication',
    medication_id: id,
  });
  const medication = buildMedication({
    id,
    dog_id: dog.id,
    name: routine.title,
    dose,
    form: 'tablet',
    times: [routine.time],
    start_date: routine.starts_on,
  });
  return { medications: [medication], routines: [routine], tasks: buildRoutineTasks(routine, dose) };
}
