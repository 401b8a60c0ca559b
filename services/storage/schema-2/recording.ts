export const RECORDING_STATEMENTS: string[] = [];
