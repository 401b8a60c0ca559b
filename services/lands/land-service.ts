import uuid from 'react-native-uuid';
import type { Land } from '../../models';
import { landInputSchema, landSchema } from '../../models/land';
import type { LandInput } from '../../models/land';
import type { LandOverview } from '../../models/read-models';
import { toTimestamp } from '../../models/timestamp';
import { parseInput } from '../../models/validation';
import type { EventEditor } from '../events/event-editor';
import type { DerivedData } from '../footprint/derived-data';
import type { RecordingService } from '../recording/types';
import type { ServiceContext } from '../service-context';
import { buildDirtyLandFlag } from '../storage/dirty-flags';
import { readEventIds } from '../storage/event-queries';
import {
  buildLandInsert,
  readLand,
  readLandDetail,
  readLandOverviews,
} from '../storage/land-queries';
import {
  buildDelete,
  buildUpdate,
  requireEntity,
  sortDescending,
} from '../storage/sql';
import type { LandService } from './types';

type LandColumns = Pick<
  Land,
  'name' | 'note' | 'centerLat' | 'centerLng' | 'updatedAt'
>;

export const createLandService = (
  { database, clock, dataChanges }: ServiceContext,
  { editEvents }: EventEditor,
  derivedData: DerivedData,
  recordingStore: RecordingService['store'],
): LandService => {
  const parseColumns = (input: LandInput): LandColumns => {
    const { name, note, center } = parseInput(landInputSchema, input);
    return {
      name,
      note,
      centerLat: center?.lat ?? null,
      centerLng: center?.lng ?? null,
      updatedAt: toTimestamp(clock.getTimeMs()),
    };
  };

  const applyCurrentVisit = <Overview extends LandOverview>(
    land: Overview,
  ): Overview =>
    recordingStore.getState().activeRecording?.landId === land.id
      ? { ...land, lastVisitedAt: toTimestamp(clock.getTimeMs()) }
      : land;

  return {
    listLands: async () => {
      derivedData.refreshOnRead();
      return sortDescending(
        (await readLandOverviews(database)).map(applyCurrentVisit),
        land => land.lastVisitedAt ?? land.createdAt,
      );
    },
    getLand: async landId => {
      const [land, footprintGeoJson] = await Promise.all([
        readLandDetail(database, landId),
        derivedData.readOutline({ type: 'land', id: landId }),
      ]);
      return land && { ...applyCurrentVisit(land), footprintGeoJson };
    },
    createLand: async input => {
      const columns = parseColumns(input);
      const id = uuid.v4();
      await database.executeBatch([
        buildLandInsert({
          ...columns,
          id,
          boundary: null,
          coveredSince: null,
          createdAt: columns.updatedAt,
        }),
      ]);
      dataChanges.emit();
      return id;
    },
    updateLand: async (landId, input) => {
      const columns = parseColumns(input);
      requireEntity(await readLand(database, landId), 'landId', landId);
      await database.executeBatch([buildUpdate('lands', landId, columns)]);
      dataChanges.emit();
    },
    setCoveredSince: async (landId, date) => {
      await database.executeBatch([
        buildUpdate('lands', landId, {
          coveredSince: parseInput(landSchema.shape.coveredSince, date),
          updatedAt: toTimestamp(clock.getTimeMs()),
        }),
        buildDirtyLandFlag(landId),
      ]);
      derivedData.refreshLand(landId);
      dataChanges.emit();
    },
    deleteLand: landId =>
      editEvents(async () => ({
        deletedEvents: (await readEventIds(database, landId)).map(id => ({
          id,
          landId,
        })),
        statements: [buildDelete('lands', landId)],
      })),
  };
};
