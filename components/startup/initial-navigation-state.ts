import type { InitialState } from '@react-navigation/native';
import type { Services } from '../../services/types';
import { getEventMapRoutes } from '../navigation';

export type InitialNavigationState = InitialState | undefined;

/** Reopens the Find form if the process was killed while it held a draft. */
export const getInitialNavigationState = async ({
  finds,
  events,
}: Services): Promise<InitialNavigationState> => {
  const draft = await finds.getStoredDraft();
  const event = draft && (await events.getEvent(draft.eventId));
  if (!event) {
    return undefined;
  }
  return {
    routes: [
      ...getEventMapRoutes({ landId: event.landId, eventId: event.id }),
      { name: 'FindForm', params: { eventId: event.id, isRestored: true } },
    ],
  };
};
