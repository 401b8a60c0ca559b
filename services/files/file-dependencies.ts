export type FileDependencies = object;
