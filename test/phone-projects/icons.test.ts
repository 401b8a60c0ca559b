import sharp from 'sharp';
import { ICONS, renderIcon } from '../../scripts/icons';
import { resolvePath } from './project-files';

/** Allows for antialiasing that differs between processors. */
const MAX_CHANNEL_DIFFERENCE = 16;

const readPixels = input => sharp(input).flatten().raw().toBuffer();
const findIcon = pathSuffix =>
  ICONS.find(({ outputPath }) => outputPath.endsWith(pathSuffix));

it.each(ICONS)('$outputPath matches assets/logo.svg', async icon => {
  const committedPixels = await readPixels(resolvePath(icon.outputPath));
  const expectedPixels = await readPixels(await renderIcon(icon));
  expect(committedPixels).toHaveLength(expectedPixels.length);
  expect(
    committedPixels.findIndex(
      (value, index) =>
        Math.abs(value - expectedPixels[index]) > MAX_CHANNEL_DIFFERENCE,
    ),
  ).toBe(-1);
});

it('gives the App Store an icon without an alpha channel', async () => {
  expect(
    await sharp(resolvePath(findIcon('AppIcon.png').outputPath)).metadata(),
  ).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

it('keeps the adaptive icon inside the 66 dp safe zone', async () => {
  const { outputPath, sizePx } = findIcon('-mdpi/ic_launcher_foreground.png');
  const alphaValues = await sharp(resolvePath(outputPath))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const radiusDp = Math.max(
    ...Array.from(alphaValues, (alpha, index) =>
      alpha > 0
        ? Math.hypot(
            (index % sizePx) - sizePx / 2,
            Math.floor(index / sizePx) - sizePx / 2,
          )
        : 0,
    ),
  );
  expect(radiusDp).toBeGreaterThan(20);
  expect(radiusDp).toBeLessThan(33);
});
