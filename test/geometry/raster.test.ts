import fc from 'fast-check';
import { createMask, paintDilation } from '../../geometry/boundary/raster';

const SIZE = { width: 24, height: 18 };
const rectangle = fc.tuple(fc.nat(23), fc.nat(17), fc.nat(10), fc.nat(8));
const kernels = fc.constantFrom(
  [0],
  [1, 1, 1],
  [0, 2, 2, 3, 2, 2, 0],
  [1, 3, 4, 4, 4, 3, 1],
);

test('a dilation by runs equals one by cells', () => {
  fc.assert(
    fc.property(
      fc.array(rectangle, { maxLength: 8 }),
      kernels,
      (rectangles, kernel) => {
        const isFilled = (x, y) =>
          x < SIZE.width &&
          y < SIZE.height &&
          rectangles.some(
            ([left, bottom, width, height]) =>
              x >= left &&
              x <= left + width &&
              y >= bottom &&
              y <= bottom + height,
          );
        const isDilated = (x, y) =>
          kernel.some((halfWidth, row) =>
            Array.from({ length: 2 * halfWidth + 1 }).some((_, column) =>
              isFilled(
                x + column - halfWidth,
                y + row - (kernel.length - 1) / 2,
              ),
            ),
          );
        const target = createMask(SIZE);
        const rasterize = isSet =>
          target.pixels.map((_, index) =>
            Number(isSet(index % SIZE.width, Math.floor(index / SIZE.width))),
          );
        paintDilation(
          [target, 1],
          [{ ...SIZE, pixels: rasterize(isFilled) }, 1],
          kernel,
        );
        expect(target.pixels).toEqual(rasterize(isDilated));
      },
    ),
    { seed: 20270108 },
  );
});
