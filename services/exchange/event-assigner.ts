import type { EventExtension } from '../../formats/gpx/gpx-extensions';
import { toName } from '../../formats/gpx/waypoint-find';
import type { Interval, SearchEvent } from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import type { Database } from '../dependencies';
import { queryInPages } from '../storage/sql';
import { deriveId } from './import-identities';
import type { StoredEntity } from './import-identities';

type StoredEvent = Pick<
  SearchEvent,
  'id' | 'landId' | 'date' | 'swathM' | 'finishedAt'
> & { passCount: number };

export type EventOptions = {
  landId: string;
  /** Names an event whose track has no name, and a find whose waypoint has none. */
  defaultName: string;
  swathM: number;
  /** Of all lands, by id. */
  storedEvents: Map<string, StoredEvent>;
};

/** The time of a pass or find, and what the file says about its event. */
export type EventSource = Interval & {
  exportedEventId?: string;
  trackName?: string;
};

type EventAssigner = {
  /** The new and stored events that gain something, by id. */
  events: Map<string, SearchEvent>;
  /** Records that the content of `source` is already stored, so that the rest of its event can join it. */
  addDuplicate: (source: EventSource, duplicate: StoredEntity) => void;
  /** `eventId` selects a stored event. */
  assignEvent: (source: EventSource, eventId?: string) => SearchEvent;
};

export const readStoredEvents = async (
  database: Database,
): Promise<Map<string, StoredEvent>> => {
  const events = await queryInPages<StoredEvent>(database, {
    table: 'events',
    columns: `id, landId, date, swathM, finishedAt,
      (SELECT COUNT(*) FROM passes WHERE eventId = events.id) AS passCount`,
  });
  return new Map(events.map(event => [event.id, event]));
};

/**
 * Content joins the land's event that it was exported from, or that an earlier import made for the
 * same exported event or day, or that holds its duplicates. Otherwise it gets a new event.
 */
export const createEventAssigner = (
  exportedEvents: Map<string | undefined, EventExtension>,
  { landId, defaultName, swathM, storedEvents }: EventOptions,
): EventAssigner => {
  const events = new Map<string, SearchEvent>();
  const eventIdsByKey = new Map<string, string>();
  const duplicateEventIdsByKey = new Map<string, string>();

  const getKey = ({ exportedEventId, startedAt }: EventSource): string =>
    exportedEvents.get(exportedEventId)?.id ??
    toCalendarDate(Date.parse(startedAt));

  const isInLand = (id: string): boolean =>
    storedEvents.get(id)?.landId === landId;

  const resolveEventId = (key: string): string => {
    let occurrence = 0;
    let id: string;
    // An event that has moved to another land keeps its id.
    do {
      id = deriveId(`${landId} ${key}`, ++occurrence);
    } while (storedEvents.has(id) && !isInLand(id));
    return [key, id].find(isInLand) ?? duplicateEventIdsByKey.get(key) ?? id;
  };

  const getEventId = (key: string): string => {
    const id = eventIdsByKey.get(key) ?? resolveEventId(key);
    eventIdsByKey.set(key, id);
    return id;
  };

  return {
    events,
    addDuplicate: (source, { eventId }) => {
      if (isInLand(eventId)) {
        duplicateEventIdsByKey.set(getKey(source), eventId);
      }
    },
    assignEvent: (source, id = getEventId(getKey(source))) => {
      const event: SearchEvent = events.get(id) ?? {
        name: toName(source.trackName || defaultName),
        date: getKey(source),
        swathM,
        createdAt: source.startedAt,
        ...exportedEvents.get(source.exportedEventId),
        id,
        landId,
        status: 'finished',
        finishedAt: source.endedAt,
        ...storedEvents.get(id),
      };
      if (event.finishedAt !== null && event.finishedAt < source.endedAt) {
        event.finishedAt = source.endedAt;
      }
      events.set(id, event);
      return event;
    },
  };
};
