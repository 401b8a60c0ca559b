export type BoundaryService = object;
