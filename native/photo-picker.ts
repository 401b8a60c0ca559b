import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type {
  ErrorCode,
  ImagePickerResponse,
  OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../services/dependencies';
import { logError } from '../services/errors';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  // Any quality below 1 re-encodes the image, which drops its EXIF location.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  // Extra metadata would need permission to read the whole library.
  includeExtra: false,
  presentationStyle: 'fullScreen',
};

/** A UUID and an extension, with a prefix on Android. */
const TEMPORARY_FILE_PATTERN =
  /^(rn_image_picker_lib_temp_[\da-f-]{36}\.\w+|[\dA-F-]{36}\.(jpg|png|gif))$/;

const ERROR_RESULTS: Record<ErrorCode, PhotoPickResult> = {
  permission: { status: 'denied' },
  camera_unavailable: { status: 'unavailable' },
  others: { status: 'unavailable' },
};

const toPickResult = ({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PhotoPickResult => {
  if (didCancel) {
    return { status: 'canceled' };
  }
  if (errorCode === 'others') {
    logError('pick photos', errorMessage);
  }
  if (errorCode) {
    return ERROR_RESULTS[errorCode];
  }
  // An unreadable image, such as an iCloud photo while offline, is an asset without dimensions.
  const photos = assets.flatMap(({ uri, width = 0, height = 0 }) =>
    uri && width > 0 && height > 0
      ? [{ temporaryUri: uri, width, height }]
      : [],
  );
  return photos.length > 0
    ? { status: 'picked', photos }
    : { status: 'unavailable' };
};

/**
 * A killed process leaves the picker's files behind, and on Android every library pick leaves a
 * full-size copy with its EXIF data. After a failure the next call tries again.
 */
const deleteTemporaryFiles = async (retainedUris: string[]): Promise<void> => {
  try {
    const files = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
    await Promise.all(
      files
        .filter(
          ({ name }) =>
            TEMPORARY_FILE_PATTERN.test(name) &&
            !retainedUris.some(uri => uri.endsWith(name)),
        )
        .map(file => RNFS.unlink(file.path)),
    );
  } catch (error) {
    logError('delete the photo picker’s temporary files', error);
  }
};

/** The native module keeps one callback, so `pickPhotos` calls must not overlap. */
export const createPhotoPicker = (): PhotoPicker => {
  // The caller owns these files, and may still be importing them during a later pick.
  const returnedUris: string[] = [];
  const startupCleanup = deleteTemporaryFiles(returnedUris);

  return {
    pickPhotos: async (source, maxCount) => {
      await startupCleanup;
      const response = await (source === 'camera'
        ? launchCamera(PICKER_OPTIONS)
        : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
      const result = toPickResult(response);
      if (result.status === 'picked') {
        returnedUris.push(...result.photos.map(photo => photo.temporaryUri));
      }
      await deleteTemporaryFiles(returnedUris);
      return result;
    },
  };
};
