import type { Translation } from '../translation';

export const members: Translation<'members'> = {};
