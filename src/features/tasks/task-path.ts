import type { Task } from './completions';

export function getTaskPath({ dog_id, id }: Pick<Task, 'dog_id' | 'id'>): `/dogs/${string}/tasks/${string}` {
  return `/dogs/${dog_id}/tasks/${id}`;
}
