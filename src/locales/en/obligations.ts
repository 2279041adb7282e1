export const obligations = {} as const;
