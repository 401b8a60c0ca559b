export const boundaryTexts = {} as const;
