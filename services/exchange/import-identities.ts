import uuid from 'react-native-uuid';
import type { GpxPoint } from '../../formats/gpx/gpx-reader';
import type { Computation } from '../../geometry/types';

const ID_NAMESPACE = '7d0f6a52-3c1e-4b8a-9a57-5e2f1c6b9d34';

export type StoredEntity = { id: string; eventId: string; landId: string };

/** The id that a pass or find of the file gets, unless it is already stored as `duplicate`. */
export type ImportIdentity<Entity = StoredEntity> = {
  id: string;
  duplicate: Entity | undefined;
};

/** `extension.id` is the id that an entity had when this app exported it. */
type FileEntity = { extension: { id: string } | undefined };

export const deriveId = (key: string, occurrence: number): string =>
  uuid.v5(`${occurrence} ${key}`, ID_NAMESPACE) as string;

export const getPointKey = (point: GpxPoint | null): unknown[] => [
  point?.lat,
  point?.lng,
  point?.timeMs,
];

/** An export can be copied into another land than its own, so its originals are no duplicates there. */
export const excludeOriginals = <Entity extends StoredEntity>(
  storedEntities: Entity[],
  sources: FileEntity[],
  landId: string,
): Entity[] => {
  const exportedIds = new Set(sources.map(({ extension }) => extension?.id));
  return storedEntities.filter(
    entity => entity.landId === landId || !exportedIds.has(entity.id),
  );
};

/** Derives each id from the file's content, so that an earlier import is recognized even after an edit. */
export function* matchByIds<
  Source extends FileEntity,
  Entity extends StoredEntity,
>(
  sources: Source[],
  getContent: (source: Source) => unknown[],
  storedEntities: Entity[],
): Computation<ImportIdentity<Entity>[]> {
  const entitiesById = new Map<string | undefined, Entity>();
  for (const entity of storedEntities) {
    entitiesById.set(entity.id, entity);
    yield;
  }
  // Equal keys get distinct ids, because two finds can come from one position.
  const occurrenceCounts = new Map<string, number>();
  const identities: ImportIdentity<Entity>[] = [];
  for (const source of sources) {
    const key = source.extension?.id ?? JSON.stringify(getContent(source));
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    const id = deriveId(key, occurrence);
    identities.push({
      id,
      duplicate: entitiesById.get(source.extension?.id) ?? entitiesById.get(id),
    });
    yield;
  }
  return identities;
}
