import { compact } from 'es-toolkit/array';
import type { MeasuredPass } from '../../models';
import type { Database } from '../dependencies';
import type { EventStore } from '../events/event-store';
import { measurePass } from '../events/measure-pass';
import type { ServiceContext } from '../service-context';
import type { DriveOffer } from './types';

const readDriveOffer = async (
  database: Database,
  pass: MeasuredPass,
): Promise<DriveOffer | null> => {
  const { driveStartedAt } = pass;
  const { startedAt, endedAt } = pass.trim ?? pass;
  if (
    driveStartedAt === null ||
    endedAt === null ||
    driveStartedAt <= startedAt ||
    driveStartedAt >= endedAt
  ) {
    return null;
  }
  const trim = { startedAt, endedAt: driveStartedAt };
  const { measurements } = await measurePass(database, 'track_points', {
    ...pass,
    trim,
  });
  return measurements.distanceM > 0
    ? { pass, trim, laterDistanceM: pass.distanceM - measurements.distanceM }
    : null;
};

/** Empty while writes fail, since no trim could be saved. */
export const listDriveOffers = async (
  { database, writeQueue }: ServiceContext,
  eventStore: EventStore,
  eventId: string,
): Promise<DriveOffer[]> => {
  await writeQueue.flushWrites();
  const event = await eventStore.loadEvent(eventId);
  if (!event || writeQueue.store.getState().writeError) {
    return [];
  }
  return compact(
    await Promise.all(event.passes.map(pass => readDriveOffer(database, pass))),
  );
};
