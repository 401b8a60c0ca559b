import uuid from 'react-native-uuid';
import type { FindDraft } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import { findInputSchema } from '../../models/find';
import { parseInput } from '../../models/validation';
import type { Dependencies } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { readEvent } from '../storage/event-queries';
import {
  buildFindInsert,
  readDraft,
  readFind,
  readFindMarkers,
  readFindSummary,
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
import type { PhotoFiles } from './photo-files';

export const createFindService = (
  context: ServiceContext,
  dependencies: Dependencies,
  photoFiles: PhotoFiles,
): FindService => {
  const { database, clock, dataChanges } = context;
  const { mutex } = photoFiles;
  const { addPhotos, storeDraft, closeDraft } = createFindDrafts(
    context,
    dependencies,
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
    const columns = { ...fields, ...position, updatedAt };
    await closeDraft(
      [
        ...(savedFind
          ? [buildUpdate('finds', id, columns)]
          : buildFindInsert({
              ...columns,
              id,
              eventId,
              landId,
              foundAt: updatedAt,
              positionSource: null,
              accuracyM: null,
            })),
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

  return {
    listEventMarkers: eventId => readFindMarkers(database, 'eventId', eventId),
    listLandMarkers: landId => readFindMarkers(database, 'landId', landId),
    getFind: findId => readFind(database, findId),
    getFindSummary: eventId => readFindSummary(database, eventId),
    saveFind: draft => mutex.runExclusive(() => saveFind(draft)),
    deleteFind: async findId => {
      await mutex.runExclusive(() =>
        database.executeBatch([buildDelete('finds', findId)]),
      );
      dataChanges.emit();
      await photoFiles.deleteOrphanedFiles();
    },
    addPhotos,
    storeDraft,
    getStoredDraft: () => readDraft(database),
    discardDraft: () => mutex.runExclusive(() => closeDraft([], [])),
    getPhotoUri: localUri => dependencies.photoStorage.getFileUri(localUri),
  };
};
