import type { Interval, TrackPoint } from '../../models';
import type { EventDetail, EventOverview } from '../../models/read-models';
import type { EventInput } from '../../models/search-event';
import type { Unsubscribe } from '../dependencies';

/**
 * Reads include recorder state whose write is still pending. A change resolves after its commit,
 * and a footprint that it invalidates is then rebuilt in the background.
 */
export type EventService = {
  /** Descending by `date`, then by `createdAt`. */
  listEvents: (landId: string) => Promise<EventOverview[]>;
  getEvent: (eventId: string) => Promise<EventDetail | null>;
  /** Resolves with the new id. */
  createEvent: (landId: string, input: EventInput) => Promise<string>;
  updateEvent: (eventId: string, input: EventInput) => Promise<void>;
  /** Moves the event with its finds. */
  moveEvent: (eventId: string, landId: string) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
};

export type PassKey = { id: string; eventId: string };

/** A change rejects for the pass that is being recorded, and closes a paused one. */
export type PassService = {
  /** `trim` is limited to the pass's own interval; null restores the whole pass. */
  trimPass: (pass: PassKey, trim: Interval | null) => Promise<void>;
  /** Keeps the finds, and renumbers the later passes. */
  deletePass: (pass: PassKey) => Promise<void>;
  /** Moves the pass, with the finds that were logged during it, to an event of any land. */
  movePass: (pass: PassKey, targetEventId: string) => Promise<void>;
  /** The number of finds that `movePass` would move. */
  countPassFinds: (pass: PassKey) => Promise<number>;
  /** Records that the user has been offered to end the pass at its drive. */
  clearDriveStart: (pass: PassKey) => Promise<void>;
  /** Delivers the pass's current points in pages, and awaits `onPoints` after each. */
  readPoints: (
    pass: PassKey,
    extent: 'counted' | 'all',
    onPoints: (points: TrackPoint[]) => void | Promise<void>,
  ) => Promise<void>;
  /**
   * Delivers each counted point once, in order: the current ones in pages, then new ones. The
   * caller subscribes again after a trim.
   */
  watchPoints: (
    pass: PassKey,
    onPoints: (points: TrackPoint[]) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
};
