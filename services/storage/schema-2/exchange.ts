export const EXCHANGE_STATEMENTS: string[] = [];
