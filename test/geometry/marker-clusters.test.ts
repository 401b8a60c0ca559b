import fc from 'fast-check';
import { offsetCoordinate } from '../../dev/scenarios';
import { createViewport, getMetersPerDp } from '../../dev/scenarios/drawing';
import { createRandom } from '../../dev/scenarios/random';
import { containsCoordinate } from '../../geometry/bounds';
import { clusterMarkers } from '../../geometry/rendering/marker-clusters';
import { createLine, EXTREME_ORIGINS, ORIGIN } from './support';

const createMarkers = (offsets, origin = ORIGIN) =>
  createLine(offsets, origin).map((coordinate, index) => ({
    ...coordinate,
    id: `find-${index}`,
  }));

const scatterMarkers = (radiusM, origin = ORIGIN) => {
  const random = createRandom(radiusM);
  const getOffsetM = () => random.getUniform(-radiusM, radiusM);
  return createMarkers(
    Array.from({ length: 2000 }, () => [getOffsetM(), getOffsetM()]),
    origin,
  );
};

it('returns nothing for no markers, or for markers far from the viewport', () => {
  expect(clusterMarkers([], createViewport(ORIGIN, 19))).toEqual([]);
  expect(
    clusterMarkers(
      createMarkers([
        [500, 0],
        [0, -500],
      ]),
      createViewport(ORIGIN, 19),
    ),
  ).toEqual([]);
});

it('puts each visible one of 2,000 markers in exactly one of at most 100 clusters', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(ORIGIN, ...EXTREME_ORIGINS),
      fc.integer({ min: 0, max: 1000 }),
      fc.integer({ min: 80, max: 220 }),
      (origin, radiusM, zoomTenths) => {
        const markers = scatterMarkers(radiusM, origin);
        const viewport = createViewport(origin, zoomTenths / 10);
        const clusters = clusterMarkers(markers, viewport);
        const listVisibleIds = items =>
          items
            .filter(item => containsCoordinate(viewport.bounds, item))
            .map(({ id }) => id)
            .sort();
        expect(clusters.length).toBeLessThanOrEqual(100);
        expect(new Set(clusters.map(({ key }) => key)).size).toBe(
          clusters.length,
        );
        expect(
          listVisibleIds(clusters.flatMap(cluster => cluster.markers)),
        ).toEqual(listVisibleIds(markers));
      },
    ),
    { seed: 3, numRuns: 50 },
  );
});

it.each([17, 18.24, 18.26, 21])(
  'keeps markers 32 dp apart single and merges those 15 dp apart at zoom %d',
  zoom => {
    const markers = createMarkers(
      [0, 32, 100, 115].map(offsetDp => [
        offsetDp * getMetersPerDp(ORIGIN.lat, zoom),
        0,
      ]),
    );
    expect(
      clusterMarkers(markers, createViewport(ORIGIN, zoom)).map(
        ({ key }) => key,
      ),
    ).toEqual(['find-0', 'find-1', 'find-2+2']);
  },
);

it.each([16, 17, 18, 19])(
  'keeps the identity of clusters during a pan at zoom %d',
  zoom => {
    const markers = scatterMarkers(300);
    let previous = clusterMarkers(markers, createViewport(ORIGIN, zoom));
    for (let offsetM = 10; offsetM <= 280; offsetM += 10) {
      const viewport = createViewport(
        offsetCoordinate(ORIGIN, offsetM, offsetM),
        zoom,
      );
      const clusters = clusterMarkers(markers, viewport);
      const expected = previous.filter(({ coordinate }) =>
        containsCoordinate(viewport.bounds, coordinate),
      );
      expect(expected).not.toEqual([]);
      expect(expected.filter(cluster => !clusters.includes(cluster))).toEqual(
        [],
      );
      previous = clusters;
    }
  },
);
