import { useMemo } from 'react';

import { useToday } from '@/core/format';
import { useRecords } from '@/core/sync';
import type { Task } from '@/features/tasks';

import { groupCourses, selectCourseTasks, type Course } from './courses';

export function useCourses(dogId: string): Course[] {
  const medications = useRecords('medications', dogId);
  const today = useToday();
  return useMemo(() => groupCourses(medications, today), [medications, today]);
}

export function useCourseTasks(course: Course): Task[] {
  const tasks = useRecords('tasks', course.step.dog_id);
  return useMemo(() => selectCourseTasks(course, tasks), [course, tasks]);
}
