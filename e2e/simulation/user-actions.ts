import { randomUUID } from 'node:crypto';

import type { RecordOf } from '../../src/core/sync/records';
import { selectRecords } from '../../src/core/sync/selectors';
import type { SyncState } from '../../src/core/sync/sync-store';
import type { WriteInput } from '../../src/core/sync/write';
import { buildCreateWrite, buildDeleteWrite, buildUpdateWrite } from '../../src/core/sync/write-builders';
import { buildCompletionWrite, buildReopenWrite } from '../../src/features/tasks/completions';

import type { Random } from './random';

const RECENT_RECORD_COUNT = 6;

/** A write, with what it is meant to do to the record or completion `targetId`. */
export interface UserAction {
  write: WriteInput;
  targetId: string;
  intent: { type: 'create' } | { type: 'delete' } | { type: 'setAmount'; amount: number };
}

export interface ActionContext {
  state: SyncState;
  dogId: string;
  userId: string;
  /** Unique within a run, and the text of the write's label. */
  operationNumber: number;
  at: string;
  random: Random;
}

/** Picks among the newest records, so that the phones often write to the same one. */
function drawRecent<Item>(records: readonly Item[], getTime: (record: Item) => string, random: Random) {
  const sorted = [...records].sort(
    (first, second) => Date.parse(getTime(first)) - Date.parse(getTime(second)),
  );
  return random.drawItem(sorted.slice(-RECENT_RECORD_COUNT));
}

function logMeal({ dogId, userId, operationNumber, at }: ActionContext): UserAction {
  const record: RecordOf<'feedings'> = {
    kind: 'meal',
    unit: 'g',
    amount: null,
    label: null,
    task_id: null,
    id: randomUUID(),
    dog_id: dogId,
    user_id: userId,
    at,
  };
  const write = buildCreateWrite({ collection: 'feedings', record, label: String(operationNumber) });
  return { write, targetId: record.id, intent: { type: 'create' } };
}

/** Only a meal's author edits it, so its last confirmed amount must be the final one. */
function editMeal({ state, dogId, userId, operationNumber, random }: ActionContext): UserAction | undefined {
  const ownMeals = selectRecords(state, 'feedings', dogId).filter((meal) => meal.user_id === userId);
  const record = drawRecent(ownMeals, (meal) => meal.at, random);
  const write =
    record &&
    buildUpdateWrite({
      collection: 'feedings',
      record,
      changes: { amount: operationNumber },
      label: String(operationNumber),
    });
  return write
    ? { write, targetId: record.id, intent: { type: 'setAmount', amount: operationNumber } }
    : undefined;
}

function deleteMeal({ state, dogId, operationNumber, random }: ActionContext): UserAction | undefined {
  const record = drawRecent(selectRecords(state, 'feedings', dogId), (meal) => meal.at, random);
  const write =
    record && buildDeleteWrite({ collection: 'feedings', record, label: String(operationNumber) });
  return write && { write, targetId: record.id, intent: { type: 'delete' } };
}

function addTask({ dogId, operationNumber, at }: ActionContext): UserAction {
  const body = { id: randomUUID(), title: `Task ${operationNumber}`, category: 'other', due_at: at } as const;
  const record: RecordOf<'tasks'> = {
    ...body,
    dog_id: dogId,
    origin: 'manual',
    state: 'open',
    routine_id: null,
    medication_id: null,
    dose: null,
    due_on: at.slice(0, 10),
    due_time: at.slice(11, 19),
    done_by_id: null,
    done_at: null,
    completions: [],
  };
  const write = buildCreateWrite({ collection: 'tasks', record, body, label: String(operationNumber) });
  return { write, targetId: record.id, intent: { type: 'create' } };
}

function toggleTask({
  state,
  dogId,
  userId,
  operationNumber,
  at,
  random,
}: ActionContext): UserAction | undefined {
  const task = drawRecent(selectRecords(state, 'tasks', dogId), ({ due_at }) => due_at, random);
  if (!task) {
    return undefined;
  }
  const label = String(operationNumber);
  const [completion] = task.completions;
  if (completion) {
    return {
      write: { ...buildReopenWrite(state, task, completion.id), label },
      targetId: completion.id,
      intent: { type: 'delete' },
    };
  }
  const id = randomUUID();
  const write = buildCompletionWrite(task, { id, user_id: userId, state: 'done', done_at: at, dose: null });
  return { write: { ...write, label }, targetId: id, intent: { type: 'create' } };
}

// An action is listed more than once to make it more likely.
const ACTIONS = [
  logMeal,
  logMeal,
  logMeal,
  editMeal,
  editMeal,
  deleteMeal,
  addTask,
  toggleTask,
  toggleTask,
  toggleTask,
];

/** Returns undefined when the phone has no record for the drawn action. */
export function drawUserAction(context: ActionContext): UserAction | undefined {
  return context.random.drawItem(ACTIONS)?.(context);
}
