import type { DraftPhoto, FindDraft, PhotoSource } from '../../models';
import type {
  FindDetail,
  FindListItem,
  FindMarker,
  FindSummary,
} from '../../models/find';

export type AddPhotosResult = {
  /** The draft's photos, followed by the added ones. */
  photos: DraftPhoto[];
  /** Why a requested photo was not added; null after success or cancellation. */
  failure:
    | 'denied'
    | 'unavailable'
    | 'limit-reached'
    | 'storage-full'
    | 'copy-failed'
    | null;
};

export type FindSearchOptions = {
  /** Omitted for every land. */
  landId?: string;
  /** The text that a query is matched against. */
  getSearchText: (item: FindListItem) => string;
};

type FindSearchResult = { items: FindListItem[]; hasMore: boolean };

/**
 * Resolves with the newest `limit` matches. If `query` is a number, the finds with that number come
 * first. Rejects once `signal` is aborted.
 */
export type FindSearch = (
  query: string,
  limit: number,
  signal?: { aborted: boolean },
) => Promise<FindSearchResult>;

export type FindService = {
  listEventMarkers: (
    eventId: string,
    signal?: AbortSignal,
  ) => Promise<FindMarker[]>;
  listLandMarkers: (
    landId: string,
    signal?: AbortSignal,
  ) => Promise<FindMarker[]>;
  /** In the order of `findIds`. */
  listFinds: (findIds: string[]) => Promise<FindListItem[]>;
  /** The returned function keeps the rows that it has read until the data changes. */
  createSearch: (options: FindSearchOptions) => FindSearch;
  getFind: (findId: string) => Promise<FindDetail | null>;
  getFindSummary: (eventId: string) => Promise<FindSummary>;
  /** The land's event from which the user is taking a break; null if there is none. */
  getPausedEventId: (landId: string) => Promise<string | null>;
  /** Creates or updates the find, deletes the stored draft, and resolves with the find's id. */
  saveFind: (draft: FindDraft) => Promise<string>;
  deleteFind: (findId: string) => Promise<void>;
  /** Stores `draft`, opens `source`, copies the results, and stores the draft with them. */
  addPhotos: (
    draft: FindDraft,
    source: PhotoSource,
  ) => Promise<AddPhotosResult>;
  /** Null deletes the stored draft of a form that stays open. */
  storeDraft: (draft: FindDraft | null) => Promise<void>;
  getStoredDraft: () => Promise<FindDraft | null>;
  /** Deletes the stored draft and the files copied for it. Saved photos stay. Works on a full disk. */
  discardDraft: () => Promise<void>;
  getPhotoUri: (localUri: string) => string;
};
