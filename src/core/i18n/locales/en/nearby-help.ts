export const nearbyHelp = {} as const;
