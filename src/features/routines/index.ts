export { RecurrenceFields } from './recurrence-fields';
export { getRecurrenceInput, parseRecurrence, recurrenceInputSchema } from './recurrence-form';
export { toApiTime } from './routine-form';
export { buildTaskRemovalEffects, selectFutureOpenTasks } from './routine-writes';
export { getNextDue, type Routine } from './routines';
export { RoutinesScreen } from './routines-screen';
export { formatRule } from './rule';
export { describeRoutineSchedule, describeRuleAndTimes } from './rule-text';
export { RoutineTemplatesScreen } from './templates-screen';
