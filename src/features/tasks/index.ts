export { CATEGORY_ICONS, getCategoryLabel, TASK_CATEGORIES, type TaskCategory } from './categories';
export * from './completions';
export { AddTaskSheet } from './one-off/add-task-sheet';
export { TaskRow } from './task-row';
export * from './task-schedule';
export { TaskScreen } from './task-screen';
export * from './task-text';
export { useTaskActions } from './use-task-actions';
export { useTodayTasks } from './use-today-tasks';
