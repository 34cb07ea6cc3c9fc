import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { requestConfirmation } from '@/ui';

import { selectResumableSteps, type Course, type Medication } from './courses';
import { buildDeleteMedicationWrite, buildStopWrites, buildUpdateMedicationWrite } from './medication-writes';

export interface CourseActions {
  stopCourse: () => Promise<void>;
  resumeCourse: () => Promise<void>;
  /** Resolves to whether `step` was deleted. */
  deleteStep: (step: Medication) => Promise<boolean>;
}

export function useCourseActions(course: Course): CourseActions {
  const { t } = useTranslation(['medications', 'common']);
  const { name, dog_id } = course.step;
  const today = useToday();
  const tasks = useRecords('tasks', dog_id);
  const runWrites = useUndoableWrites();

  return {
    async stopCourse() {
      const isConfirmed = await requestConfirmation({
        title: t('confirmStop.title', { name }),
        message: t('confirmStop.message'),
        confirmLabel: t('confirmStop.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await runWrites({
          writes: buildStopWrites(course, tasks, today),
          message: t('toasts.stopped', { name }),
        });
      }
    },

    async resumeCourse() {
      const writes = selectResumableSteps(course, today).map((step) =>
        buildUpdateMedicationWrite(step, { stopped_at: null }, tasks),
      );
      await runWrites({ writes, message: t('toasts.resumed', { name }) });
    },

    async deleteStep(step) {
      const label =
        course.steps.length > 1
          ? t('steps.number', { number: course.steps.findIndex(({ id }) => id === step.id) + 1 })
          : name;
      const isConfirmed = await requestConfirmation({
        title: t('confirmDelete.title', { name: label }),
        message: t('confirmDelete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      const writes = [buildDeleteMedicationWrite(step, tasks)];
      return isConfirmed && runWrites({ writes, message: t('toasts.deleted', { name: label }) });
    },
  };
}
