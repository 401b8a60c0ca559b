import type { StoreApi } from 'zustand/vanilla';
import type { MeasuredPass, Timestamp } from '../../models';
import type { WriteError } from '../storage/write-queue';

export type ActiveRecording = {
  eventId: string;
  eventName: string;
  landId: string;
  trackingMode: 'background' | 'foreground';
  /** The event's passes with their current metrics. */
  passes: MeasuredPass[];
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
  /** Set from a failed write until every pending write has committed. */
  writeError: WriteError | null;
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
