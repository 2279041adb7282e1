export const payoff = {} as const;
