export const backupTexts = {} as const;
