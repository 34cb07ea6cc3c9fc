export const clinicPass = {} as const;
