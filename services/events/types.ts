import type { EventDetail, EventOverview } from '../../models/read-models';
import type { EventInput } from '../../models/validation';

/** Reads include recorder state whose write is still pending. */
export type EventService = {
  /** Descending by `date`, then by `createdAt`. */
  listEvents: (landId: string) => Promise<EventOverview[]>;
  getEvent: (eventId: string) => Promise<EventDetail | null>;
  /** Resolves with the new id. */
  createEvent: (landId: string, input: EventInput) => Promise<string>;
  /** Resolves after the commit. A changed `swathM` then rebuilds the footprint. */
  updateEvent: (eventId: string, input: EventInput) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
};
