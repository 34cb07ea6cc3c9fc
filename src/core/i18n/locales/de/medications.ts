import type { Translation } from '../translation';

export const medications: Translation<'medications'> = {};
