export const obligationForm = {} as const;
