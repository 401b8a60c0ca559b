import { sumBy } from 'es-toolkit/math';
import { bbox } from '@turf/turf';
import { completeComputation } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
} from '../../geometry/footprint/footprint-tiles';
import { computeOutline } from '../../geometry/rendering/outline';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile, TileReader } from '../../geometry/types';
import type { Coordinate } from '../../models';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';
import { getPassesSince } from '../../models/pass-order';
import { splitIntoLines } from '../../models/track-point';
import { getDistanceM } from '../../models/track-distance';
import { readPasses } from '../../services/storage/pass-queries';
import { createTileReader } from '../../services/storage/tile-queries';
import { matchApproximately } from './test-app';
import type { TestApp } from './test-app';

/** Adds the swath along `lines` to `tiles`, and returns their total area. */
const addCoverage = (
  tiles: Map<string, FootprintTile>,
  lines: Coordinate[][],
  swathM: number,
) => {
  const merge = mergeBuffer(bufferLines(lines, swathM), [...tiles.values()]);
  completeComputation(merge).forEach(tile => tiles.set(getTileKey(tile), tile));
  return sumBy([...tiles.values()], tile => tile.areaM2);
};

const getLengthM = (line: Coordinate[]) =>
  line
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceM(line[index], point), 0);

const expectCurrentOutline = async (
  outline: string | null,
  reader: TileReader,
) => {
  const expected = await computeOutline(reader, async computation =>
    completeComputation(computation),
  );
  const getBounds = (geoJson: string | null) =>
    geoJson && bbox(JSON.parse(geoJson));
  expect(getBounds(outline)).toEqual(
    expected &&
      bbox(JSON.parse(expected)).map(valueDeg => expect.closeTo(valueDeg, 5)),
  );
};

/** Returns the segments of the event's passes since `coveredSince`. */
const expectConsistentEvent = async (
  { device }: TestApp,
  event: any,
  coveredSince: string | null,
) => {
  const database = await device.storage.getDatabase();
  const nowMs = device.clock.getTimeMs();
  const reader = createTileReader(database, { type: 'event', id: event.id });
  const tiles = await reader.readTiles(await reader.listTiles());
  const passes = await readPasses(database, event.id);
  const linesByPassId = new Map<string, Coordinate[][]>();
  for (const { id, trim } of passes) {
    const points = await device.storage.queryRows(
      'SELECT * FROM track_points WHERE passId = ? ORDER BY sequence',
      [id],
    );
    const isKept = ({ timestamp }) =>
      !trim || (timestamp >= trim.startedAt && timestamp <= trim.endedAt);
    linesByPassId.set(id, splitIntoLines(points.filter(isKept)));
  }
  const lines = [...linesByPassId.values()].flat();
  expect(event).toMatchObject({
    coveredAreaM2: matchApproximately(
      addCoverage(new Map(), lines, event.swathM),
    ),
    distanceM: expect.closeTo(sumBy(lines, getLengthM), 5),
    durationS: getDurationS(passes, nowMs),
    finishedAt: event.status === 'finished' ? expect.any(String) : null,
  });
  await expectCurrentOutline(event.footprintGeoJson, reader);
  expect(sumBy(tiles, tile => tile.areaM2)).toBeCloseTo(event.coveredAreaM2, 2);
  expect(sumBy(passes, pass => pass.addedAreaM2)).toBeCloseTo(
    event.coveredAreaM2,
    6,
  );
  passes.forEach((pass, index) => {
    expect(pass.index).toBe(index + 1);
    expect(getActiveDurationS([pass], nowMs)).toBeLessThanOrEqual(
      getDurationS([pass], nowMs),
    );
  });
  return getPassesSince({ ...event, passes }, coveredSince ?? '').flatMap(
    ({ id }) => linesByPassId.get(id),
  );
};

/** With no event recording: derived data equals a rebuild from the points, and nothing is orphaned. */
export const expectConsistentStorage = async (app: TestApp) => {
  await app.waitForIdle();
  // After Pause, derived data is refreshed when a list is read.
  await app.lands.listLands();
  await app.waitForIdle();
  const { queryRows, photoFiles } = app.device.storage;
  expect(await queryRows('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    await queryRows("SELECT id FROM events WHERE status = 'recording'"),
  ).toEqual([]);
  for (const table of [
    'point_log',
    'staged_points',
    'dirty_events',
    'dirty_lands',
    'dirty_land_tiles',
  ]) {
    expect(await queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect(
    await queryRows(
      'SELECT finds.id FROM finds JOIN events ON events.id = eventId WHERE finds.landId != events.landId',
    ),
  ).toEqual([]);
  for (const land of await queryRows('SELECT * FROM lands')) {
    const events = await queryRows('SELECT * FROM events WHERE landId = ?', [
      land.id,
    ]);
    const landTiles = new Map<string, FootprintTile>();
    let areaM2 = 0;
    for (const event of events) {
      areaM2 = addCoverage(
        landTiles,
        await expectConsistentEvent(app, event, land.coveredSince),
        event.swathM,
      );
    }
    expect(land.coveredAreaM2).toEqual(matchApproximately(areaM2));
    await expectCurrentOutline(
      land.footprintGeoJson,
      createTileReader(await app.device.storage.getDatabase(), {
        type: 'land',
        id: land.id,
      }),
    );
  }
  const photos = [
    ...(await queryRows('SELECT localUri FROM photos')),
    ...((await app.finds.getStoredDraft())?.photos ?? []),
  ];
  expect(new Set(photoFiles.keys())).toEqual(
    new Set(photos.map(photo => photo.localUri)),
  );
};
