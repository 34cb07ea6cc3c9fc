import type { Translation } from '../translation';

export const tasks: Translation<'tasks'> = {};
