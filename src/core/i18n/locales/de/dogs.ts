import type { Translation } from '../translation';

export const dogs: Translation<'dogs'> = {};
