import type { FileDependencies } from '../../services/files/file-dependencies';
import { archiver } from './archiver';
import { discardFlag } from './discard-flag';
import { fileDialogs } from './file-dialogs';
import { createFileSystem } from './file-system';

export const createNativeFiles = (): FileDependencies => ({
  fileSystem: createFileSystem(),
  archiver,
  dialogs: fileDialogs,
  discardFlag,
});
