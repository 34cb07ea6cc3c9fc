import type { Translation } from '../translation';

export const syncStatus: Translation<'syncStatus'> = {};
