import type { Unsubscribe } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { readPassVertices } from '../storage/point-queries';
import type { TrackVertex } from '../storage/point-queries';
import { SMALL_ROW_PAGE_SIZE } from '../storage/sql';
import type { PathPoint } from './types';

export const watchPassPoints = (
  { database, eventCache, newPoints, tasks }: ServiceContext,
  passId: string,
  onPoints: (points: PathPoint[]) => void,
  onError: (error: unknown) => void,
): Unsubscribe => {
  let isSubscribed = true;
  let lastSequence = 0;
  /** Points that the stored pages may lack; null once those pages are delivered. */
  let deferredPoints: TrackVertex[] | null = eventCache
    .listCachedEvents()
    .flatMap(event => [...event.pendingPoints.values()]);

  const deliverPoints = (vertices: TrackVertex[]): void => {
    const newVertices = vertices.filter(
      vertex => vertex.passId === passId && vertex.sequence > lastSequence,
    );
    if (isSubscribed && newVertices.length > 0) {
      lastSequence = newVertices[newVertices.length - 1].sequence;
      onPoints(
        newVertices.map(({ lat, lng, segment }) => ({ lat, lng, segment })),
      );
    }
  };

  const unsubscribeFromPoints = newPoints.subscribe(points => {
    if (deferredPoints) {
      deferredPoints.push(...points);
    } else {
      deliverPoints(points);
    }
  });

  const deliverStoredPoints = async (): Promise<void> => {
    let page: TrackVertex[];
    do {
      page = await readPassVertices(
        database,
        passId,
        lastSequence + 1,
        SMALL_ROW_PAGE_SIZE,
      );
      deliverPoints(page);
    } while (isSubscribed && page.length === SMALL_ROW_PAGE_SIZE);
    deliverPoints(deferredPoints ?? []);
    deferredPoints = null;
  };

  tasks.trackTask(
    `deliver the points of pass ${passId}`,
    deliverStoredPoints().catch(error => {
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
};
