export const nearMe = {} as const;
