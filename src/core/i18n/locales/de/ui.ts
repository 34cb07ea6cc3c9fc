import type { Translation } from '../translation';

export const ui: Translation<'ui'> = {};
