import { randomUUID } from 'node:crypto';
import { createFileSystemModule } from './file-system-module';
import { installNativeModules } from './native-modules';

const ASSET = { uri: 'file:///a.jpg', width: 2048, height: 1536 };
const PICKED = {
  status: 'picked',
  photos: [{ temporaryUri: ASSET.uri, width: 2048, height: 1536 }],
};

const createAndroidFileName = () =>
  `rn_image_picker_lib_temp_${randomUUID()}.jpg`;

const loadPicker = (getResponse, fileSystem = createFileSystemModule()) => {
  const launchPicker = async (_options, callback) =>
    callback(await getResponse(fileSystem));
  const nativeModule = {
    launchCamera: jest.fn(launchPicker),
    launchImageLibrary: jest.fn(launchPicker),
  };
  installNativeModules('android', {
    ImagePicker: nativeModule,
    RNFSManager: fileSystem.RNFSManager,
  });
  return {
    ...nativeModule,
    ...fileSystem,
    ...require('../../native/photo-picker').createPhotoPicker(),
  };
};

const spyOnWarnings = () =>
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

describe('results', () => {
  it('asks each source for re-encoded photos, without access to the whole library', async () => {
    const { pickPhotos, launchCamera, launchImageLibrary } = loadPicker(() => ({
      assets: [ASSET],
    }));
    const expectedOptions = {
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
      includeExtra: false,
      saveToPhotos: false,
    };
    expect(await pickPhotos('camera', 7)).toEqual(PICKED);
    expect(await pickPhotos('library', 7)).toEqual(PICKED);
    expect(launchCamera.mock.calls[0][0]).toMatchObject(expectedOptions);
    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      ...expectedOptions,
      selectionLimit: 7,
    });
  });

  it.each([
    [{ didCancel: true }, { status: 'canceled' }],
    [{ errorCode: 'permission' }, { status: 'denied' }],
    [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
    [
      { assets: [{ ...ASSET, width: -1, height: -1 }] },
      { status: 'unavailable' },
    ],
    [{ assets: [{ ...ASSET, width: 0, height: 0 }, ASSET] }, PICKED],
  ])('converts %j', async (response, expected) => {
    expect(await loadPicker(() => response).pickPhotos('library', 2)).toEqual(
      expected,
    );
  });

  it('logs the message of any other error', async () => {
    const warn = spyOnWarnings();
    const { pickPhotos } = loadPicker(() => ({
      errorCode: 'others',
      errorMessage: 'Activity error',
    }));
    expect(await pickPhotos('library', 2)).toEqual({ status: 'unavailable' });
    expect(warn).toHaveBeenLastCalledWith(expect.any(String), 'Activity error');
  });
});

describe('temporary files', () => {
  it("deletes a killed process's files before the first pick, and no others", async () => {
    const fileSystem = createFileSystemModule();
    [
      createAndroidFileName(),
      `${randomUUID().toUpperCase()}.jpg`,
      'map-tile.jpg',
    ].forEach(name => fileSystem.createTemporaryFile(name));
    let fileNamesAtLaunch;
    const { pickPhotos } = loadPicker(() => {
      fileNamesAtLaunch = fileSystem.listTemporaryFiles();
      return { didCancel: true };
    }, fileSystem);
    await pickPhotos('camera', 1);
    expect(fileNamesAtLaunch).toEqual(['map-tile.jpg']);
  });

  it("deletes Android's full-size copies, and keeps every returned file", async () => {
    const returnedNames = [];
    const { pickPhotos, listTemporaryFiles } = loadPicker(
      ({ createTemporaryFile }) => {
        createTemporaryFile(createAndroidFileName());
        returnedNames.push(createAndroidFileName());
        return {
          assets: [
            { ...ASSET, uri: createTemporaryFile(returnedNames.at(-1)) },
          ],
        };
      },
    );
    await pickPhotos('library', 1);
    await pickPhotos('library', 1);
    expect(listTemporaryFiles()).toEqual(returnedNames.sort());
  });

  it('returns the photos even if a file cannot be deleted', async () => {
    const { pickPhotos, RNFSManager } = loadPicker(
      ({ createTemporaryFile }) => {
        createTemporaryFile(createAndroidFileName());
        return { assets: [ASSET] };
      },
    );
    const warn = spyOnWarnings();
    RNFSManager.unlink.mockRejectedValue(new Error('EIO'));
    expect(await pickPhotos('library', 1)).toEqual(PICKED);
    expect(warn).toHaveBeenLastCalledWith(expect.any(String), new Error('EIO'));
  });
});
