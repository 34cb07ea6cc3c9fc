import type { Translation } from '../translation';

export const routines: Translation<'routines'> = {};
