import { sumBy } from 'es-toolkit/math';
import type { RenderPolygon } from '../../geometry/types';
import type { Coordinate } from '../../models';
import { getBoundaryAreaM2 } from '../../models/boundary';
import type { RegionScope } from '../../services/boundary/types';
import { toCoordinate } from '../fakes/scripted-fixes';
import type { Offset } from '../fakes/scripted-fixes';
import type { TestApp } from './test-app';

export const toCorners = (offsets: Offset[], origin?: Coordinate) =>
  offsets.map(offset => toCoordinate(offset, origin));

export const createRectangle = (widthM: number, heightM: number) =>
  toCorners([
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ]);

export const readCoverage = async (app: TestApp) => {
  await app.waitForIdle();
  const coverage = await app.boundaries.getCoverage(app.landId);
  await app.waitForIdle();
  return coverage;
};

const readBlockRows = (app: TestApp) =>
  app.device.storage.queryRows(
    'SELECT blockKey, coveredAreaM2, searchedAreaM2, regionsJson FROM boundary_blocks ORDER BY blockKey',
  );

/** Discards the stored results, and expects a full computation to reproduce them. */
export const expectFullComputationToMatch = async (app: TestApp) => {
  const coverage = await readCoverage(app);
  const rows = await readBlockRows(app);
  const { boundary } = await app.getLand();
  await app.boundaries.setBoundary(app.landId, null);
  await app.waitForIdle();
  expect(await readBlockRows(app)).toEqual([]);
  await app.boundaries.setBoundary(app.landId, boundary);
  expect(await readCoverage(app)).toMatchObject({
    coveredAreaM2: expect.closeTo(coverage.coveredAreaM2, 6),
    uncoveredAreaM2: expect.closeTo(coverage.uncoveredAreaM2, 6),
  });
  expect(await readBlockRows(app)).toEqual(rows);
};

export const getRegionAreaM2 = (regions: RenderPolygon[]) =>
  sumBy(
    regions,
    ({ outer, holes }) =>
      getBoundaryAreaM2(outer) - sumBy(holes, getBoundaryAreaM2),
  );

export const startRegionWatch = async (
  app: TestApp,
  openPass?: RegionScope['openPass'],
) => {
  const { id: landId, boundary } = await app.getLand();
  const onRegions = jest.fn<void, [RenderPolygon[]]>();
  return {
    ...app.boundaries.watchRegions({ landId, boundary, openPass }, onRegions),
    onRegions,
    readRegions: async () => {
      await app.waitForIdle();
      return onRegions.mock.lastCall[0];
    },
  };
};
