export const feeding = {} as const;
