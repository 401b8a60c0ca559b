import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { pressButton, setUpApp } from '../support/app-harness';

const app = setUpApp();

/** Stores a JPEG with an Exif position as the first photo. Any other photo is not an image. */
const openShareDialog = async (photoCount: number) => {
  const { eventId } = await app.launchOnEventMap();
  const findId = await app.createFind(eventId, 'coin', [0, 0], photoCount);
  const { photos } = await app.services.finds.getFind(findId);
  const jpeg = await app.runInAct(() =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .withExif({ IFD3: { GPSLatitude: '52/1 12/1 0/1' } })
      .jpeg()
      .toBuffer(),
  );
  app.device.storage.photoFiles.set(
    photos[0].localUri,
    jpeg.toString('latin1'),
  );
  await pressButton(/Coin/);
  await pressButton('Share');
};

/** Jest's `Modal` does not report its dismissal, as that of iOS does. */
const reportModalDismissal = async () => {
  const modal = await waitFor(() =>
    screen.UNSAFE_getByProps({ visible: false, transparent: true }),
  );
  expect(app.device.storage.files.shares).toEqual([]);
  await app.runInAct(modal.props.onDismiss);
};

const waitForShare = async () => {
  await reportModalDismissal();
  const { shares } = app.device.storage.files;
  await waitFor(() => expect(shares).toHaveLength(1));
  return shares.pop();
};

test('a shared find has its position in the text on request, and never in a photo', async () => {
  await openShareDialog(1);
  await pressButton(/^Without its position/);
  const { text, files } = await waitForShare();
  expect(text).toMatch(/^Coin #1\nFound on [^\n]*2026$/);
  expect(files.map(file => file.name)).toEqual(['Coin 1 (1).jpg']);
  const { exif } = await app.runInAct(() => sharp(files[0].bytes).metadata());
  // The orientation alone takes 32 bytes.
  expect(exif.length).toBe(32);

  await pressButton('Share');
  await pressButton(/^With its exact position/);
  expect((await waitForShare()).text).toMatch(
    /\n52\.20+, 0\.90+\nTL \d{5} \d{5}$/,
  );
});

test('a photo whose metadata cannot be removed is omitted after a confirmation', async () => {
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await openShareDialog(2);
  await pressButton(/^Without its position/);
  await screen.findByText('1 photo can’t be shared');
  await pressButton('Share the rest');
  expect((await waitForShare()).files).toHaveLength(1);
  warningSpy.mockRestore();
});
