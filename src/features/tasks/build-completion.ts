import { createId } from '@/core/id';

import type { Completion } from './completions';

/** Clamps a future `time` to now. The server does too, but only when the write arrives. */
export function buildCompletion(
  fields: Pick<Completion, 'user_id' | 'state' | 'dose'>,
  time: Date,
): Completion {
  return { ...fields, id: createId(), done_at: new Date(Math.min(time.getTime(), Date.now())).toISOString() };
}
