export const pinLock = {} as const;
