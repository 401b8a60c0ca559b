import uuid from 'react-native-uuid';
import type { Coordinate, FindDraft } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import { findInputSchema } from '../../models/find';
import { MAX_BREAK_S } from '../../models/find-date';
import { parseInput } from '../../models/validation';
import type { Dependencies, SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { readEvent } from '../storage/event-queries';
import { readFindListItems } from '../storage/find-list-queries';
import {
  buildFindInsert,
  readFind,
  readFindMarkers,
  readFindSummary,
  readPausedEventId,
} from '../storage/find-queries';
import { buildDefaultCenterUpdate } from '../storage/land-queries';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  requireEntity,
} from '../storage/sql';
import type { FindService } from './types';
import { createFindDrafts } from './find-drafts';
import { createFindSearchFactory } from './find-search';
import { createPhotoAdder } from './photo-adder';
import type { PhotoFiles } from './photo-files';

/** Clears a center that was taken from a find at `lat` and `lng`, so that it follows a correction. */
const buildCenterReset = (
  landId: string,
  { lat, lng }: Coordinate,
): SqlStatement => ({
  sql: `UPDATE lands SET centerLat = NULL, centerLng = NULL
        WHERE id = ? AND centerLat = ? AND centerLng = ?`,
  parameters: [landId, lat, lng],
});

export const createFindService = (
  context: ServiceContext,
  dependencies: Dependencies,
  photoFiles: PhotoFiles,
): FindService => {
  const { database, clock, dataChanges } = context;
  const { mutex } = photoFiles;
  const drafts = createFindDrafts(
    database,
    dependencies.files.discardFlag,
    photoFiles,
  );

  const saveFind = async (draft: FindDraft): Promise<string> => {
    const { findId, eventId, position, photos, ...fields } = parseInput(
      findInputSchema,
      draft,
    );
    const { landId } = requireEntity(
      await readEvent(database, eventId),
      'eventId',
      eventId,
    );
    const savedFind =
      findId === null
        ? null
        : requireEntity(await readFind(database, findId), 'findId', findId);
    const id = findId ?? uuid.v4();
    const updatedAt = toTimestamp(clock.getTimeMs());
    const foundAt = fields.foundAt ?? savedFind?.foundAt ?? updatedAt;
    const columns = {
      ...fields,
      ...position,
      eventId,
      landId,
      foundAt,
      updatedAt,
    };
    await drafts.commitDraft(
      [
        ...(savedFind
          ? [
              buildUpdate('finds', id, columns),
              buildCenterReset(landId, savedFind),
            ]
          : buildFindInsert({ ...columns, id })),
        buildDelete('photos', id, 'findId'),
        ...photos.map(photo =>
          buildInsert('photos', {
            id: photo.id,
            findId: id,
            localUri: photo.localUri,
            width: photo.width,
            height: photo.height,
            source: photo.source,
            addedAt: photo.addedAt,
          }),
        ),
        buildDefaultCenterUpdate(landId, position),
      ],
      savedFind?.photos ?? [],
    );
    dataChanges.emit();
    return id;
  };

  const deleteFind = async (findId: string): Promise<void> => {
    const photos = (await readFind(database, findId))?.photos ?? [];
    await database.executeBatch([buildDelete('finds', findId)]);
    dataChanges.emit();
    await photoFiles.deleteIfUnreferenced(photos.map(photo => photo.localUri));
  };

  return {
    listEventMarkers: (eventId, signal) =>
      readFindMarkers(database, 'eventId', eventId, signal),
    listLandMarkers: (landId, signal) =>
      readFindMarkers(database, 'landId', landId, signal),
    listFinds: findIds => readFindListItems(database, findIds),
    createSearch: createFindSearchFactory(context),
    getFind: findId => readFind(database, findId),
    getFindSummary: eventId => readFindSummary(database, eventId),
    getPausedEventId: landId =>
      readPausedEventId(
        database,
        landId,
        toTimestamp(clock.getTimeMs() - MAX_BREAK_S * 1000),
      ),
    saveFind: draft => mutex.runExclusive(() => saveFind(draft)),
    deleteFind: findId => mutex.runExclusive(() => deleteFind(findId)),
    addPhotos: createPhotoAdder(dependencies, photoFiles, drafts),
    storeDraft: drafts.storeDraft,
    getStoredDraft: drafts.getStoredDraft,
    discardDraft: drafts.discardDraft,
    getPhotoUri: localUri => dependencies.photoStorage.getFileUri(localUri),
  };
};
