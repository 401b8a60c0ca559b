import type { StoreApi } from 'zustand/vanilla';
import type { TileSource } from '../geometry/types';
import type {
  DraftPhoto,
  FindDraft,
  LocationFix,
  PhotoSource,
  Settings,
  Timestamp,
  TrackPoint,
} from '../models';
import type {
  EventDetail,
  EventOverview,
  FindDetail,
  FindMarker,
  FindSummary,
  LandOverview,
} from '../models/read-models';
import type { EventInput, LandInput } from '../models/validation';
import type { Clock, Unsubscribe } from './dependencies';

export type LandService = {
  /** Most recently visited first. */
  listLands: () => Promise<LandOverview[]>;
  getLand: (landId: string) => Promise<LandOverview | null>;
  /** Resolves with the new id. */
  createLand: (input: LandInput) => Promise<string>;
  updateLand: (landId: string, input: LandInput) => Promise<void>;
  deleteLand: (landId: string) => Promise<void>;
};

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

export type AddPhotosResult = {
  /** The draft's photos, followed by the added ones. */
  photos: DraftPhoto[];
  /** Why a requested photo was not added; null after success or cancellation. */
  failure: 'denied' | 'unavailable' | 'limit-reached' | 'copy-failed' | null;
};

export type FindService = {
  listEventMarkers: (eventId: string) => Promise<FindMarker[]>;
  listLandMarkers: (landId: string) => Promise<FindMarker[]>;
  getFind: (findId: string) => Promise<FindDetail | null>;
  getFindSummary: (eventId: string) => Promise<FindSummary>;
  /** Creates or updates the find, deletes the stored draft, and resolves with the find's id. */
  saveFind: (draft: FindDraft) => Promise<string>;
  deleteFind: (findId: string) => Promise<void>;
  /** Stores `draft`, opens `source`, copies the results, and stores the draft with them. */
  addPhotos: (
    draft: FindDraft,
    source: PhotoSource,
  ) => Promise<AddPhotosResult>;
  storeDraft: (draft: FindDraft) => Promise<void>;
  getStoredDraft: () => Promise<FindDraft | null>;
  /** Deletes the stored draft and the files copied for it. Saved photos stay. */
  discardDraft: () => Promise<void>;
  getPhotoUri: (localUri: string) => string;
};

export type SettingsService = {
  store: StoreApi<Settings>;
  /** Publishes `changes` after the commit. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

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

/** `other-events` is the union of the land's events except `eventId`. */
export type FootprintScope =
  | { type: 'event'; eventId: string }
  | { type: 'other-events'; landId: string; eventId: string }
  | { type: 'land'; landId: string };

export type PathPoint = Pick<TrackPoint, 'lat' | 'lng' | 'segment'>;

export type FootprintState = {
  /** Fraction in [0, 1] by event id, for each running rebuild. */
  rebuildProgress: Record<string, number | undefined>;
};

type FootprintService = {
  store: StoreApi<FootprintState>;
  getTileSource: (scope: FootprintScope) => TileSource;
  /** Delivers each point of the pass once, in order: stored points in pages, then new ones. */
  watchPassPoints: (
    passId: string,
    onPoints: (points: PathPoint[]) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
};

/** `undetermined` means that a request would show the system prompt and the user has not refused. */
export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'services-disabled';

export type ReceivedFix = LocationFix & { receivedAtMs: number };

export type LocationState = {
  access: LocationAccess;
  backgroundAccess: 'undetermined' | 'granted' | 'denied';
  /** The latest fix with valid coordinates, from either library, of any accuracy or age. */
  latestFix: ReceivedFix | null;
};

export type LocationService = {
  store: StoreApi<LocationState>;
  /** Keeps `latestFix` current while the app is active and permitted. Reference-counted. */
  watchPosition: () => Unsubscribe;
  /** Smoothed compass heading, or the GPS course without a magnetometer. */
  watchHeading: (onHeading: (headingDeg: number) => void) => Unsubscribe;
  /** Each request prompts only while its access is `undetermined`. */
  requestForegroundAccess: () => Promise<void>;
  requestBackgroundAccess: () => Promise<void>;
  openDeviceSettings: () => Promise<void>;
};

export type DeviceState = { isOnline: boolean; isAppActive: boolean };

export type Services = {
  lands: LandService;
  events: EventService;
  finds: FindService;
  settings: SettingsService;
  recording: RecordingService;
  footprints: FootprintService;
  location: LocationService;
  deviceStore: StoreApi<DeviceState>;
  clock: Clock;
  /**
   * Calls `listener` whenever the result of a land, event or find read may have changed, before
   * the command that changed it resolves. Track points and the 5 s footprint update do not call it.
   */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
  /** Resolves when no fix, write attempt, rebuild, outline or file deletion is in progress. */
  waitForIdle: () => Promise<void>;
};
