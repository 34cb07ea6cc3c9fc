import type { Translation } from '../translation';

export const clinicPass: Translation<'clinicPass'> = {};
