export const obligationDetail = {} as const;
