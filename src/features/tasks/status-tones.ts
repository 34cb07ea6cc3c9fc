import type { Tone } from '@/ui';

import type { TaskStatus } from './task-schedule';

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'other',
  due: 'warning',
  overdue: 'danger',
  missed: 'other',
  done: 'primary',
  skipped: 'other',
};
