import RNFS from 'react-native-fs';
import type { DiscardFlag } from '../../services/files/file-dependencies';
import { deletePath } from './delete-path';

const FLAG_DIRECTORY = `${RNFS.DocumentDirectoryPath}/.find-draft`;
const OPEN_DIRECTORY = `${FLAG_DIRECTORY}/open`;

/** Set while `FLAG_DIRECTORY` is empty, because a deletion needs no free space. */
export const discardFlag: DiscardFlag = {
  readValue: async () =>
    (await RNFS.exists(FLAG_DIRECTORY)) && !(await RNFS.exists(OPEN_DIRECTORY)),
  writeValue: isSet =>
    isSet ? deletePath(OPEN_DIRECTORY) : RNFS.mkdir(OPEN_DIRECTORY),
};
