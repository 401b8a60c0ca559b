import type { DraftPhoto, FindDraft, PhotoSource } from '../../models';
import type { FindDetail, FindMarker, FindSummary } from '../../models/find';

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
