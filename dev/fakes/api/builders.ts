import type { User } from '@/core/auth';
import { toPlainDate, toPlainTime } from '@/core/format';
import { createId } from '@/core/id';
import type { Dog, Member, RecordOf } from '@/core/sync';

const CREATED_AT = '2026-06-01T10:00:00Z';

export const ANNA: User = {
  id: '0a000000-0000-4000-8000-000000000001',
  email: 'anna@example.com',
  display_name: 'Anna',
  locale: 'en',
  created_at: CREATED_AT,
};

export const BEN: User = {
  ...ANNA,
  id: '0a000000-0000-4000-8000-000000000002',
  email: 'ben@example.com',
  display_name: 'Ben',
};

export function buildDog(fields: Partial<Dog> = {}): Dog {
  const id = fields.id ?? createId();
  return {
    id,
    dog_id: id,
    owner_id: ANNA.id,
    name: 'Bruno',
    breed: null,
    sex: 'male',
    birth_date: null,
    neutered: false,
    photo_path: null,
    chip_number: null,
    allergies: [],
    conditions: [],
    emergency_contact: null,
    daily_activity_goal_min: 45,
    time_zone: 'Europe/Berlin',
    archived_at: null,
    created_at: CREATED_AT,
    ...fields,
  };
}

export const BRUNO = buildDog({ id: '0d000000-0000-4000-8000-000000000001' });

export const LUNA = buildDog({
  id: '0d000000-0000-4000-8000-000000000002',
  name: 'Luna',
  sex: 'female',
  created_at: '2026-08-01T10:00:00Z',
});

export function buildMember(dog: Dog, user: User, fields: Partial<Member> = {}): Member {
  return {
    id: createId(),
    dog_id: dog.id,
    user_id: user.id,
    display_name: user.display_name,
    role: user.id === dog.owner_id ? 'owner' : 'caregiver',
    joined_at: dog.created_at,
    ends_on: null,
    is_former: false,
    ...fields,
  };
}

export function buildFeeding(fields: Partial<RecordOf<'feedings'>> = {}): RecordOf<'feedings'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    user_id: ANNA.id,
    task_id: null,
    kind: 'meal',
    label: 'Kibble',
    amount: 180,
    unit: 'g',
    at: new Date().toISOString(),
    ...fields,
  };
}

/** An open feeding task, due today at 18:00 unless `due_at` says otherwise, for a dog in the device's zone. */
export function buildTask(fields: Partial<RecordOf<'tasks'>> = {}): RecordOf<'tasks'> {
  const dueAt = fields.due_at ?? new Date(new Date().setHours(18, 0, 0, 0)).toISOString();
  return {
    id: createId(),
    dog_id: BRUNO.id,
    origin: 'routine',
    routine_id: null,
    medication_id: null,
    category: 'feeding',
    title: 'Dinner',
    dose: null,
    due_at: dueAt,
    due_on: toPlainDate(dueAt),
    due_time: `${toPlainTime(dueAt)}:00`,
    state: 'open',
    done_by_id: null,
    done_at: null,
    completions: [],
    ...fields,
  };
}

export function buildDoneTask(
  user: User,
  doneAt: string,
  fields: Partial<RecordOf<'tasks'>> = {},
): RecordOf<'tasks'> {
  const completions: RecordOf<'tasks'>['completions'] = [
    { id: createId(), user_id: user.id, state: 'done', done_at: doneAt, dose: fields.dose ?? null },
  ];
  return buildTask({ state: 'done', done_by_id: user.id, done_at: doneAt, completions, ...fields });
}
