import type { ExportLocale } from '../../formats/export-source';
import type { OmittedPointCounts } from '../../formats/gpx/track-splitter';
import type { CalendarDate, Photo } from '../../models';
import type { TaskOptions } from '../files/file-dependencies';

export const EXPORT_FORMATS = ['kml', 'csv', 'gpx', 'geojson'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportTarget = { type: 'event' | 'land'; id: string };

export type SharedFind = {
  /** The base of the photos' file names. */
  title: string;
  text: string;
  photos: Photo[];
  /** Asks whether to continue without the photos that are missing, or whose metadata cannot be removed. */
  confirmOmission: (photoCount: number) => Promise<boolean>;
};

export type ShareOptions = TaskOptions & {
  /** Awaited before the share sheet opens. The system may never report that the sheet has closed. */
  onPrepared?: () => Promise<void>;
};

/** What an import adds, and what it leaves out. */
export type ImportSummary = {
  fileName: string;
  /** One for each event that is new or gains something, ascending. Empty if there is nothing to add. */
  eventDates: CalendarDate[];
  eventCount: number;
  passCount: number;
  /** The stored passes that gain points. */
  extendedPassCount: number;
  findCount: number;
  /** False if the file or a stored event gives the swath of each new pass. */
  needsSwath: boolean;
  /** The date given to passes and finds without a time; null if there are none. */
  defaultDate: CalendarDate | null;
  omittedPointCounts: OmittedPointCounts;
  routeCount: number;
  invalidWaypointCount: number;
  truncatedNoteCount: number;
  /** The passes and finds that are already stored, and a land that holds one of them. */
  duplicates: { count: number; landName: string } | null;
};

export type PendingImport = {
  summary: ImportSummary;
  /** Adds everything in one transaction. */
  commitImport: (
    swathM: number,
    options?: TaskOptions,
  ) => Promise<ImportSummary>;
  /** Deletes the temporary copy of the file. Never rejects. */
  releaseFile: () => Promise<void>;
};

/** An aborted operation rejects with a `CancellationError`. */
export type ExchangeService = {
  /** Writes the file and opens the share sheet. */
  shareExport: (
    target: ExportTarget,
    format: ExportFormat,
    locale: ExportLocale,
    options?: ShareOptions,
  ) => Promise<void>;
  /** Opens the share sheet with copies of the photos that hold no metadata. */
  shareFind: (find: SharedFind, options?: ShareOptions) => Promise<void>;
  /** Reads the file that the user picks, and stores nothing. Null on cancellation. Rejects with an `ImportError`. */
  pickGpxFile: (
    landId: string,
    options?: TaskOptions,
  ) => Promise<PendingImport | null>;
};
