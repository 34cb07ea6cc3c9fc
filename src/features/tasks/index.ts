export {
  CATEGORY_ICONS,
  getCategoryLabel,
  listCategoryOptions,
  TASK_CATEGORIES,
  type TaskCategory,
} from './categories';
export { buildCompletion } from './build-completion';
export { completionFormSchema, DifferentDoseField, MAX_DOSE_LENGTH } from './completion-form';
export {
  buildCompletionEffects,
  buildCompletionWrite,
  buildReopenWrite,
  countDoneCompletions,
  selectLatestTask,
  type Completion,
  type Task,
} from './completions';
export { DOSE_WINDOW_MS, findConflictingDose, listGivenDoses } from './doses/dose-conflicts';
export { hasOutdatedDose } from './doses/dose-notices';
export { DoseWarning } from './doses/dose-warning';
export { FORM_ICONS, MEDICATION_FORMS } from './doses/medication-icons';
export { DoseNoticeBanner } from './doses/open-dose-notices';
export { buildWithdrawalEffects, isOnTaskDate, selectCompletedTask } from './entry-completions';
export { AddTaskSheet } from './one-off/add-task-sheet';
export { RepeatWarning } from './repeat-warning';
export { getTaskPath } from './task-path';
export { TaskRow } from './task-row';
export { findNearestTask, findNextTask, getTaskDate, getTaskStatus, isAllDay } from './task-schedule';
export { TaskScreen } from './task-screen';
export {
  formatCompletedBy,
  formatCompletionTime,
  formatDayInSentence,
  formatDue,
  formatHomeTime,
  formatInstantInSentence,
  formatTaskTitle,
} from './task-text';
export { useTodayTasks } from './use-today-tasks';
