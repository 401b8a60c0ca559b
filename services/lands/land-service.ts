import uuid from 'react-native-uuid';
import type { Land } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import { landSchema, parseInput } from '../../models/validation';
import type { LandInput } from '../../models/validation';
import type { DerivedData } from '../footprint/derived-data';
import type { DeleteEvents } from '../recording/recording-service';
import type { ServiceContext } from '../service-context';
import { readLandOverview, readLandOverviews } from '../storage/land-queries';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  requireEntity,
} from '../storage/sql';
import type { LandService } from './types';

export const createLandService = (
  { database, clock, dataChanges }: ServiceContext,
  derivedData: DerivedData,
  deleteEvents: DeleteEvents,
): LandService => {
  const parseColumns = (input: LandInput): Omit<Land, 'id' | 'createdAt'> => {
    const { name, note, center } = parseInput(landSchema, input);
    return {
      name,
      note,
      centerLat: center?.lat ?? null,
      centerLng: center?.lng ?? null,
      updatedAt: toTimestamp(clock.getTimeMs()),
    };
  };

  return {
    listLands: () => {
      derivedData.refreshOnRead();
      return readLandOverviews(database);
    },
    getLand: landId => readLandOverview(database, landId),
    createLand: async input => {
      const columns = parseColumns(input);
      const id = uuid.v4();
      await database.executeBatch([
        buildInsert('lands', { ...columns, id, createdAt: columns.updatedAt }),
      ]);
      dataChanges.emit();
      return id;
    },
    updateLand: async (landId, input) => {
      const columns = parseColumns(input);
      requireEntity(await readLandOverview(database, landId), 'landId', landId);
      await database.executeBatch([buildUpdate('lands', landId, columns)]);
      dataChanges.emit();
    },
    deleteLand: landId =>
      deleteEvents(
        event => event.landId === landId,
        [buildDelete('lands', landId)],
      ),
  };
};
