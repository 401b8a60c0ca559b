import type { TrackPoint } from '../../models';
import type { ServiceContext } from '../service-context';
import { readPointRange, splitIntoPages } from '../storage/point-queries';
import type { PointRange } from '../storage/point-queries';
import type { EventStore } from './event-store';
import type { PassKey, PassService } from './types';

export const createPassPointReader = (
  { database, tasks }: ServiceContext,
  eventStore: EventStore,
): Pick<PassService, 'readPoints' | 'watchPoints'> => {
  /** A deleted pass has no pages. */
  const listPages = async (
    { id, eventId }: PassKey,
    extent: 'counted' | 'all',
  ): Promise<PointRange[]> => {
    const event = await eventStore.loadEvent(eventId);
    const pass = event?.passes.find(candidate => candidate.id === id);
    if (pass?.trim && extent === 'all') {
      return splitIntoPages(
        await readPointRange(database, 'track_points', id, null),
      );
    }
    return pass ? splitIntoPages(pass) : [];
  };

  return {
    readPoints: async (pass, extent, onPoints) => {
      for (const page of await listPages(pass, extent)) {
        await onPoints(await eventStore.readPoints(pass.id, page));
      }
    },
    watchPoints: (pass, onPoints, onError) => {
      let isSubscribed = true;
      let lastSequence = 0;
      /** New points that wait for the pages; null once those are delivered. */
      let deferredPoints: TrackPoint[] | null = [];

      const deliverPoints = (points: TrackPoint[]): void => {
        const newPoints = points.filter(
          ({ passId, sequence }) =>
            passId === pass.id && sequence > lastSequence,
        );
        if (isSubscribed && newPoints.length > 0) {
          lastSequence = newPoints[newPoints.length - 1].sequence;
          onPoints(newPoints);
        }
      };

      const unsubscribeFromPoints = eventStore.newPoints.subscribe(points =>
        deferredPoints ? deferredPoints.push(...points) : deliverPoints(points),
      );

      const deliverPages = async (): Promise<void> => {
        for (const page of await listPages(pass, 'counted')) {
          if (isSubscribed) {
            deliverPoints(await eventStore.readPoints(pass.id, page));
          }
        }
        deliverPoints(deferredPoints ?? []);
        deferredPoints = null;
      };

      tasks.trackTask(
        `deliver the points of pass ${pass.id}`,
        deliverPages().catch(error => {
          unsubscribeFromPoints();
          if (isSubscribed) {
            onError(error);
          }
        }),
      );

      return () => {
        isSubscribed = false;
        unsubscribeFromPoints();
      };
    },
  };
};
