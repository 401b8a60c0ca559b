import type { StoreApi } from 'zustand/vanilla';
import type { Timestamp } from '../../models';

export type ActiveRecording = {
  eventId: string;
  eventName: string;
  landId: string;
  trackingMode: 'background' | 'foreground';
  /** Totals over every pass of the event. */
  distanceM: number;
  coveredAreaM2: number;
  /** The event's `activeDurationS` at `resumedAtMs`. */
  activeDurationAtResumeS: number;
  resumedAtMs: number;
};

/** A recording that was paused by something other than the user. */
export type Interruption = {
  cause:
    | 'process-killed'
    | 'tracking-ended'
    | 'permission-lost'
    | 'services-disabled';
  eventId: string;
  eventName: string;
  landId: string;
  pausedAt: Timestamp;
};

export type RecordingState = {
  activeRecording: ActiveRecording | null;
  /** Cleared when it is dismissed, or its event is recorded, finished or deleted. */
  interruption: Interruption | null;
  /** True from a failed write until every pending write has committed. */
  hasWriteError: boolean;
};

export type RecordResult =
  | 'recording'
  | 'other-event-recording'
  | 'location-unavailable'
  | 'tracking-failed';

/** Commands are idempotent, and resolve even while writes fail. */
export type RecordingService = {
  store: StoreApi<RecordingState>;
  /** Never requests a permission. */
  recordEvent: (eventId: string) => Promise<RecordResult>;
  pauseEvent: (eventId: string) => Promise<void>;
  stopEvent: (eventId: string) => Promise<void>;
  finishEvent: (eventId: string) => Promise<void>;
  reopenEvent: (eventId: string) => Promise<void>;
  dismissInterruption: () => void;
};
