import { chunk } from 'es-toolkit/array';
import uuid from 'react-native-uuid';
import type { GpxPoint } from '../../formats/gpx/gpx-reader';
import type { GpxContents } from '../../formats/gpx/gpx-scanner';
import type { ComputationRunner } from '../../geometry/computation';
import type { Computation } from '../../geometry/types';
import type { Database } from '../dependencies';
import { formatPlaceholders, SMALL_ROW_PAGE_SIZE } from '../storage/sql';

const ID_NAMESPACE = '7d0f6a52-3c1e-4b8a-9a57-5e2f1c6b9d34';

const STORED_ENTITY_SOURCES = {
  passes:
    'passes CROSS JOIN events ON events.id = eventId CROSS JOIN lands ON lands.id = landId',
  finds: 'finds CROSS JOIN lands ON lands.id = landId',
};

type StoredEntity = { id: string; landId: string; landName: string };

/** `exportedId` is the id that an entity had when this app exported it. */
type EntityKey = { content: unknown[]; exportedId: string | undefined };

/** In the order of the file's passes and waypoints. The id of one that is already stored is null. */
export type ImportIdentities = {
  passIds: (string | null)[];
  findIds: (string | null)[];
  /** The land of each pass and find that is already stored. */
  duplicateLandNames: string[];
};

const getPointKey = (point: GpxPoint | null): unknown[] => [
  point?.lat,
  point?.lng,
  point?.timeMs,
];

/** Equal keys get distinct ids, because two finds can come from one position. */
function* deriveIds(keys: EntityKey[]): Computation<string[]> {
  const occurrenceCounts = new Map<string, number>();
  const ids: string[] = [];
  for (const { content, exportedId } of keys) {
    const key = exportedId ?? JSON.stringify(content);
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    ids.push(uuid.v5(`${occurrence} ${key}`, ID_NAMESPACE) as string);
    yield;
  }
  return ids;
}

/**
 * Derives each id from the entity's content. An earlier import is thus recognized in any file and
 * after a restore, until it is deleted. An export is also a duplicate in the land that it came from.
 */
export const identifyEntities = async (
  database: Database,
  runComputation: ComputationRunner,
  { passes, waypoints }: GpxContents,
  landId: string,
): Promise<ImportIdentities> => {
  const duplicateLandNames: string[] = [];

  const resolveIds = async (
    table: keyof typeof STORED_ENTITY_SOURCES,
    keys: EntityKey[],
  ): Promise<(string | null)[]> => {
    const ids = await runComputation(deriveIds(keys));
    const exportedIds = keys.flatMap(key => key.exportedId ?? []);
    const storedEntities = new Map<string | undefined, StoredEntity>();
    for (const page of chunk(ids.concat(exportedIds), SMALL_ROW_PAGE_SIZE)) {
      const rows = await database.queryRows<StoredEntity>(
        `SELECT ${table}.id AS id, landId, lands.name AS landName FROM ${STORED_ENTITY_SOURCES[table]}
         WHERE ${table}.id IN (${formatPlaceholders(page.length)})`,
        page,
      );
      rows.forEach(row => storedEntities.set(row.id, row));
    }
    return ids.map((id, index) => {
      const original = storedEntities.get(keys[index].exportedId);
      const duplicate =
        original?.landId === landId ? original : storedEntities.get(id);
      if (duplicate) {
        duplicateLandNames.push(duplicate.landName);
      }
      return duplicate ? null : id;
    });
  };

  return {
    passIds: await resolveIds(
      'passes',
      passes.map(({ firstPoint, lastPoint, pointCount, extension }) => ({
        content: [getPointKey(firstPoint), getPointKey(lastPoint), pointCount],
        exportedId: extension?.id,
      })),
    ),
    findIds: await resolveIds(
      'finds',
      waypoints.map(waypoint => ({
        content: [getPointKey(waypoint), waypoint.name],
        exportedId: waypoint.extension?.id,
      })),
    ),
    duplicateLandNames,
  };
};
