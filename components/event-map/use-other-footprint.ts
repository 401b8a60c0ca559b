import type { SearchEvent } from '../../models';
import { useOneTimeQuery } from '../app/queries';
import { createFootprintOverlay } from '../map/footprint-overlay';
import type { FootprintOverlay } from '../map/map-view-props';

/** The coverage of the land's other events; undefined if none has been recorded. */
export const useOtherFootprint = (
  event: SearchEvent,
): FootprintOverlay | undefined => {
  const { id: eventId, landId } = event;
  const query = useOneTimeQuery(({ events }) => events.listEvents(landId));
  const otherEvents = (query.data ?? []).filter(
    other => other.id !== eventId && other.passCount > 0,
  );
  // After a failed read, the layer is drawn at this event's swath and reports its own errors.
  return createFootprintOverlay(
    { type: 'other-events', landId, eventId },
    query.isError ? [event] : otherEvents,
    null,
  );
};
