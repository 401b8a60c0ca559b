import type { GpxWaypoint } from '../../formats/gpx/gpx-reader';
import { toFindFields } from '../../formats/gpx/waypoint-find';
import type { Computation } from '../../geometry/types';
import type { Coordinate, Find } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import type { Database } from '../dependencies';
import { queryInPages } from '../storage/sql';
import { excludeOriginals, getPointKey, matchByIds } from './import-identities';
import type { ImportIdentity, StoredEntity } from './import-identities';

type LabeledPosition = Pick<Find, 'lat' | 'lng' | 'type' | 'customLabel'>;
type StoredFind = StoredEntity & LabeledPosition & Pick<Find, 'foundAt'>;

export const readStoredFinds = (database: Database): Promise<StoredFind[]> =>
  queryInPages(database, {
    table: 'finds',
    columns: 'id, eventId, landId, lat, lng, type, customLabel, foundAt',
  });

const getTimeKey = ({ lat, lng }: Coordinate, foundAt: string): string =>
  `${lat} ${lng} ${foundAt}`;

const getLabelKey = ({
  lat,
  lng,
  type,
  customLabel,
}: LabeledPosition): string => `${lat} ${lng} ${type} ${customLabel}`;

/**
 * Matches a waypoint by id, or else by position and time, or by position and label if it has no
 * time. The content of a stored find matches at most one waypoint.
 */
export function* matchFinds(
  waypoints: GpxWaypoint[],
  storedFinds: StoredFind[],
  landId: string,
  defaultLabel: string,
): Computation<ImportIdentity[]> {
  const candidates = excludeOriginals(storedFinds, waypoints, landId);
  const identities = yield* matchByIds(
    waypoints,
    waypoint => [getPointKey(waypoint), waypoint.name],
    candidates,
  );
  const matchedFinds = new Set(identities.map(({ duplicate }) => duplicate));
  const findsByKey = new Map<string, StoredFind[]>();
  for (const find of candidates) {
    for (const key of [getTimeKey(find, find.foundAt), getLabelKey(find)]) {
      const finds = findsByKey.get(key) ?? [];
      finds.push(find);
      findsByKey.set(key, finds);
    }
    yield;
  }
  for (const [index, waypoint] of waypoints.entries()) {
    const key =
      waypoint.timeMs === null
        ? getLabelKey(toFindFields(waypoint, defaultLabel).fields)
        : getTimeKey(waypoint, toTimestamp(waypoint.timeMs));
    const finds = findsByKey.get(key) ?? [];
    while (!identities[index].duplicate && finds.length > 0) {
      const find = finds.pop();
      if (!matchedFinds.has(find)) {
        matchedFinds.add(find);
        identities[index].duplicate = find;
      }
    }
    yield;
  }
  return identities;
}
