import type { Translation } from '../translation';

export const feeding: Translation<'feeding'> = {};
