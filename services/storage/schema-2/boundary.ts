export const BOUNDARY_STATEMENTS: string[] = [];
