import type { Translation } from '../translation';

export const activity: Translation<'activity'> = {};
