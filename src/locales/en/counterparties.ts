export const counterparties = {} as const;
