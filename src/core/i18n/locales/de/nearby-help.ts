import type { Translation } from '../translation';

export const nearbyHelp: Translation<'nearbyHelp'> = {};
