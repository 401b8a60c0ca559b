import type { Coordinate, FindDraft } from '../../models';
import {
  findDraftSchema,
  getGpsPosition,
  getManualPosition,
} from '../../models/find';
import type { FindDetail } from '../../models/find';
import { isPastEvent } from '../../models/find-date';
import { getCurrentFix } from '../../models/gps-quality';
import { DEFAULT_MARKERS } from '../../models/markers';
import type { EventDetail } from '../../models/read-models';
import { toTimestamp } from '../../models/timestamp';
import type { RecordingService } from '../../services/recording/types';
import type { Services } from '../../services/types';
import type { RouteParams } from '../navigation';

export type InitialDraft = { draft: FindDraft; event: EventDetail };

export const getRecordingEventId = (
  recording: RecordingService,
  landId: string,
): string | null => {
  const { activeRecording } = recording.store.getState();
  return activeRecording?.landId === landId ? activeRecording.eventId : null;
};

const createEditDraft = (find: FindDetail): FindDraft =>
  findDraftSchema.parse({
    ...find,
    findId: find.id,
    position: find,
    customLabel: find.customLabel ?? '',
    notes: find.notes ?? '',
  });

const createNewDraft = async (
  { events, finds, recording, location, clock }: Services,
  eventId: string,
  position: Coordinate | undefined,
): Promise<FindDraft | null> => {
  // Read before the query, which can wait behind other database work.
  const startedAtMs = clock.getTimeMs();
  const fix = getCurrentFix(location.store.getState().latestFix, startedAtMs);
  const event = await events.getEvent(eventId);
  if (!event) {
    return null;
  }
  const startedAt = toTimestamp(startedAtMs);
  // A user who has paused to dig may be looking at an old find's event.
  const pausedEventId =
    !position && (event.status === 'finished' || isPastEvent(event, startedAt))
      ? await finds.getPausedEventId(event.landId)
      : null;
  return findDraftSchema.parse({
    eventId:
      getRecordingEventId(recording, event.landId) ?? pausedEventId ?? eventId,
    startedAt,
    type: 'coin',
    ...DEFAULT_MARKERS.coin,
    ...(position ? getManualPosition(position) : fix && getGpsPosition(fix)),
  });
};

const readDraft = async (
  services: Services,
  { eventId, findId, position, isRestored }: RouteParams['FindForm'],
): Promise<FindDraft | null> => {
  if (isRestored) {
    return services.finds.getStoredDraft();
  }
  if (findId === undefined) {
    return createNewDraft(services, eventId, position);
  }
  const find = await services.finds.getFind(findId);
  return find && createEditDraft(find);
};

/** The Find form's first values; null if the find, its event or the stored draft no longer exists. */
export const readInitialDraft = async (
  services: Services,
  params: RouteParams['FindForm'],
): Promise<InitialDraft | null> => {
  const draft = await readDraft(services, params);
  const event = draft && (await services.events.getEvent(draft.eventId));
  return draft && event && { draft, event };
};
