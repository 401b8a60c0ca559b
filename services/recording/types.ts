import type { StoreApi } from 'zustand/vanilla';
import type { Interval, MeasuredPass, Pass, Timestamp } from '../../models';
import type { MotionState } from '../../models/drive-filter';
import type { WriteError } from '../storage/write-queue';

export type ActiveRecording = {
  eventId: string;
  eventName: string;
  landId: string;
  trackingMode: 'background' | 'foreground';
  motionState: MotionState;
  /** The event's passes with their current metrics. */
  passes: MeasuredPass[];
  /** The event's `activeDurationS` at `resumedAtMs`. */
  activeDurationAtResumeS: number;
  resumedAtMs: number;
};

export const INTERRUPTION_CAUSES = [
  'process-killed',
  'tracking-ended',
  'permission-lost',
  'services-disabled',
] as const;
export type InterruptionCause = (typeof INTERRUPTION_CAUSES)[number];

/** A recording that was paused by something other than the user. */
export type Interruption = {
  cause: InterruptionCause;
  eventId: string;
  eventName: string;
  landId: string;
  /** Null if the pass has no point. */
  lastPointAt: Timestamp | null;
  /** True until this process records a point, so while no point can await a write. */
  isRestored: boolean;
};

/** Time that a recording spent without usable fixes, with the cause of the latest such gap. */
export type MissedTime = {
  eventId: string;
  cause: 'off-screen' | 'no-fixes' | 'weak-signal';
  durationS: number;
};

/** The trim that would end `pass` where its latest drive began. */
export type DriveOffer = {
  pass: Pass;
  trim: Interval;
  /** The distance walked after the drive, which the trim would leave out. */
  laterDistanceM: number;
};

export type RecordingState = {
  activeRecording: ActiveRecording | null;
  /** The event whose Record command is waiting for tracking to start. */
  startingEventId: string | null;
  /** Survives a relaunch, until it is dismissed or its event is recorded, finished or deleted. */
  interruption: Interruption | null;
  /** Kept until it is dismissed, a recording starts or its event is deleted. */
  missedTime: MissedTime | null;
  /** Set from a failed write until every pending write has committed. */
  writeError: WriteError | null;
};

export type RecordResult =
  | 'recording'
  | 'other-event-recording'
  | 'location-unavailable'
  | 'tracking-failed'
  | 'canceled';

/** Commands are idempotent, and resolve even while writes fail or tracking does not respond. */
export type RecordingService = {
  store: StoreApi<RecordingState>;
  /** Never requests a permission. Another command for the event cancels a pending start. */
  recordEvent: (eventId: string) => Promise<RecordResult>;
  pauseEvent: (eventId: string) => Promise<void>;
  stopEvent: (eventId: string) => Promise<void>;
  finishEvent: (eventId: string) => Promise<void>;
  reopenEvent: (eventId: string) => Promise<void>;
  /** One for each closed pass with a walk before a drive that has not been offered. */
  listDriveOffers: (eventId: string) => Promise<DriveOffer[]>;
  dismissInterruption: () => void;
  /** Updates `missedTime` with the time since the last usable fix. */
  refreshMissedTime: () => void;
  dismissMissedTime: () => void;
};
