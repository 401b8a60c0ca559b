import type { FileDependencies } from '../../services/files/file-dependencies';

export const createNativeFiles = (): FileDependencies => ({});
