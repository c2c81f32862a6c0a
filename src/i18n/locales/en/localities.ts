export const localities = {} as const;
