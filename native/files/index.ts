import type { FileDependencies } from '../../services/files/file-dependencies';
import { archiver } from './archiver';
import { fileDialogs } from './file-dialogs';
import { createFileSystem } from './file-system';

export const createNativeFiles = (): FileDependencies => ({
  fileSystem: createFileSystem(),
  archiver,
  dialogs: fileDialogs,
});
