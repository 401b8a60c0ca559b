import path from 'node:path';
import sharp from 'sharp';

type Icon = {
  /** Relative to the project root. */
  outputPath: string;
  sizePx: number;
  /** Width of the logo's view box as a fraction of `sizePx`. */
  logoScale: number;
  background: 'square' | 'circle' | 'none';
};

const LOGO_PATH = path.join(__dirname, '../assets/logo.svg');
const BRAND_COLOR = '#0b6fa4';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ASSETS = 'ios/Swathmap/Images.xcassets';

export const ICONS: Icon[] = [
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    logoScale: 0.64,
    background: 'square',
  },
  ...[2, 3].map((scale): Icon => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: 96 * scale,
    logoScale: 1,
    background: 'none',
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): Icon[] => [
    {
      // The launcher icon of Android 7, which has no adaptive icons.
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      logoScale: 0.56,
      background: 'circle',
    },
    {
      // Also the monochrome layer. A launcher may mask all but the central 66 dp circle.
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      logoScale: 0.42,
      background: 'none',
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      sizePx: 24 * scale,
      logoScale: 1,
      background: 'none',
    },
  ]),
];

const BACKGROUND_SHAPES: Record<Icon['background'], string> = {
  square: '<rect width="48" height="48"/>',
  circle: '<circle cx="24" cy="24" r="22"/>',
  none: '',
};

/** Renders assets/logo.svg, centered on the icon's background, as a PNG. */
export const renderIcon = async ({
  sizePx,
  logoScale,
  background,
}: Icon): Promise<Buffer> => {
  const marginPx = Math.round((sizePx * (1 - logoScale)) / 2);
  const logo = await sharp(LOGO_PATH)
    .resize(sizePx - 2 * marginPx)
    .toBuffer();
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 48 48" fill="${BRAND_COLOR}">${BACKGROUND_SHAPES[background]}</svg>`;
  const image = sharp(Buffer.from(canvas)).composite([{ input: logo }]);
  // The App Store rejects an icon that has an alpha channel.
  return (background === 'square' ? image.removeAlpha() : image)
    .png()
    .toBuffer();
};
