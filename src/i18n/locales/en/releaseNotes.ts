export const releaseNotes = {} as const;
