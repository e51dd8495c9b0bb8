export const bluetooth = {} as const;
