import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { FileDialogs } from '../../services/files/file-dependencies';
import { getBaseName, toFilePath, toFileUri } from '../../services/files/paths';
import { deletePath } from './delete-path';
import { copyPickedFile } from './local-copies';

const ignoreCancellation = (error: unknown): [] => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
};

export const fileDialogs: FileDialogs = {
  pickFile: async (targetPath, onPicked) => {
    // No type filter: providers disagree about the media types of GPX and zip files.
    const [document] = await pick({ mode: 'import' }).catch(ignoreCancellation);
    if (!document) {
      return null;
    }
    const file = { name: document.name ?? '', sizeBytes: document.size };
    try {
      await onPicked?.(file);
      await copyPickedFile(document.uri, targetPath).catch(error => {
        // Android reports the copy of an empty file as a failure.
        if (file.sizeBytes !== 0) {
          throw error;
        }
        return RNFS.writeFile(targetPath, '');
      });
      return file;
    } finally {
      // iOS responds with a copy in the app's container, and Android with a content URI.
      if (Platform.OS === 'ios') {
        await deletePath(toFilePath(document.uri));
      }
    }
  },
  saveFile: async (path, mimeType) => {
    const [document] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: getBaseName(path),
      mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    if (document?.error) {
      throw new Error(`saveDocuments failed: ${document.error}`);
    }
    return document !== undefined;
  },
  shareContent: async ({ filePaths, mimeType, text }) => {
    const urls = filePaths.map(toFileUri);
    await Share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 && { url: urls[0] }),
      ...(urls.length > 1 && { urls }),
      ...(urls.length > 0 && { type: mimeType }),
      message: text,
      failOnCancel: false,
    });
  },
};
