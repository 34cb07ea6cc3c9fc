import { useMemo } from 'react';

import { useToday } from '@/core/format';
import { useRecords } from '@/core/sync';

import type { Task } from './completions';
import { selectTodayTasks } from './task-schedule';

export function useTodayTasks(dogId: string): Task[] {
  const tasks = useRecords('tasks', dogId);
  const today = useToday();
  return useMemo(() => selectTodayTasks(tasks, today), [tasks, today]);
}
