import type { Translation } from '../translation';

export const achievements: Translation<'achievements'> = {};
