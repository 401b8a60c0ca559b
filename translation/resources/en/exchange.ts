export const exchangeTexts = {} as const;
