import { omit } from 'es-toolkit/object';
import type { Land } from '../../models';
import type { TileReader } from '../../geometry/types';
import type { EventWithPasses } from '../../models/read-models';
import type { Collaborators } from '../collaborators';
import type { ServiceContext } from '../service-context';
import { readDirtyLandFlag } from '../storage/dirty-flags';
import { readEvent } from '../storage/event-queries';
import { readLand } from '../storage/land-queries';
import { requireEntity } from '../storage/sql';
import type { ExportTarget } from './types';

/** The entities that an export of one target holds. */
export type ExportScope = {
  land: Land;
  /** Oldest first. */
  events: EventWithPasses[];
  /** Waits for pending rebuilds. The union of the readers is the ground of every pass in `events`. */
  getTileReaders: () => Promise<TileReader[]>;
};

const isMerged = ({ status, passes }: EventWithPasses): boolean =>
  status === 'recording' ||
  passes.every(pass => pass.mergedPointCount === pass.pointCount);

export const readExportScope = async (
  { database }: ServiceContext,
  collaborators: Collaborators,
  { type, id }: ExportTarget,
): Promise<ExportScope> => {
  const { footprints, derivedData } = collaborators;
  const { listEvents, getEvent } = collaborators.events;
  const listedEvents =
    type === 'land'
      ? (await listEvents(id)).reverse()
      : [requireEntity(await readEvent(database, id), 'eventId', id)];
  const landId = type === 'land' ? id : listedEvents[0].landId;
  const land = requireEntity(
    await readLand(database, landId),
    'landId',
    landId,
  );

  const readEvents = async (): Promise<EventWithPasses[]> => {
    const events: EventWithPasses[] = [];
    for (const { id: eventId } of listedEvents) {
      const event = requireEntity(await getEvent(eventId), 'eventId', eventId);
      events.push(omit(event, ['footprintGeoJson']));
    }
    return events;
  };

  const getTileReaders = async (): Promise<TileReader[]> => {
    await derivedData.refreshLand(landId);
    const events = await readEvents();
    if (!events.every(isMerged)) {
      throw new Error(`The footprint of ${type} ${id} is incomplete`);
    }
    const isStoredUnionComplete =
      type === 'land' &&
      land.coveredSince === null &&
      events.every(event => event.status !== 'recording') &&
      (await readDirtyLandFlag(database, landId)) === null;
    return isStoredUnionComplete
      ? [footprints.getTileSource({ type: 'land', landId })]
      : events.map(event =>
          footprints.getTileSource({ type: 'event', eventId: event.id }),
        );
  };

  return { land, events: await readEvents(), getTileReaders };
};
