import sharp from 'sharp';
import { removePhotoMetadata } from '../../formats/photo-metadata';

const SECRET = 'secret-find-spot';

test.each([
  ['jpg', image => image.jpeg(), 6],
  ['jpg', image => image.jpeg({ progressive: true }), 6],
  ['png', image => image.png(), undefined],
])(
  'a %s photo keeps its pixels and loses its metadata (%#)',
  async (extension, encodeImage, orientation) => {
    const pixels = Buffer.from(
      Array.from({ length: 64 * 48 * 3 }, (_, index) => index ** 2 % 251),
    );
    const original = await encodeImage(
      sharp(pixels, { raw: { width: 64, height: 48, channels: 3 } })
        .withMetadata({ orientation: 6 })
        .withExifMerge({
          IFD0: { ImageDescription: SECRET },
          IFD3: { GPSLatitude: '52/1 14/1 35/1' },
        })
        .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`),
    ).toBuffer();
    expect(original.includes(SECRET)).toBe(true);

    const copy = removePhotoMetadata(
      Buffer.concat([original, Buffer.from(SECRET)]),
    );
    const bytes = Buffer.from(copy.bytes);
    const metadata = await sharp(bytes).metadata();
    expect(copy.extension).toBe(extension);
    expect(bytes.includes(SECRET)).toBe(false);
    expect(metadata.orientation).toBe(orientation);
    expect(metadata.exif?.length ?? 0).toBeLessThanOrEqual(32);
    expect(
      (await sharp(bytes).raw().toBuffer()).equals(
        await sharp(original).raw().toBuffer(),
      ),
    ).toBe(true);
    expect(() => removePhotoMetadata(original.subarray(0, -100))).toThrow();
  },
);

test('a format whose metadata cannot be removed is rejected', () => {
  expect(() => removePhotoMetadata(Buffer.from('RIFF....WEBP'))).toThrow(
    'JPEG or PNG',
  );
});
