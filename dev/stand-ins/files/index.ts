import type { FileDependencies } from '../../../services/files/file-dependencies';

export const createBrowserFiles = (): FileDependencies => ({});
