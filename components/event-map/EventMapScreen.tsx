import type { ReactElement } from 'react';
import { useServiceQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import type { ScreenProps } from '../navigation';
import { EventMap } from './EventMap';

export const EventMapScreen = ({
  route,
}: ScreenProps<'EventMap'>): ReactElement => {
  const { eventId } = route.params;
  const query = useServiceQuery(
    ['event-map', eventId],
    async ({ events, lands, finds }, signal) => {
      const [event, markers] = await Promise.all([
        events.getEvent(eventId),
        finds.listEventMarkers(eventId, signal),
      ]);
      const land = event && (await lands.getLand(event.landId));
      return event && land && { event, land, markers };
    },
  );
  return query.data && !query.isError ? (
    <EventMap key={eventId} {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
