export { RecurrenceFields } from './recurrence-fields';
export { getRecurrenceInput, parseRecurrence, recurrenceInputSchema } from './recurrence-form';
export { toApiTime } from './routine-form';
export { buildTaskRemovalEffects, selectFutureOpenTasks } from './routine-writes';
export { RoutinesScreen } from './routines-screen';
export { formatRule } from './rule';
export { describeRoutineSchedule, describeRule, describeRuleAndTimes } from './rule-text';
export { RoutineTemplatesScreen } from './templates-screen';
