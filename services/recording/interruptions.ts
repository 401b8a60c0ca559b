import { z } from 'zod';
import type { EventWithPasses } from '../../models/read-models';
import { idSchema, timestampSchema } from '../../models/values';
import type { SqlStatement } from '../dependencies';
import type { EventStore } from '../events/event-store';
import type { ServiceContext } from '../service-context';
import { loadStoredValue } from './stored-value';
import { INTERRUPTION_CAUSES } from './types';
import type { Interruption, InterruptionCause } from './types';

const storedInterruptionSchema = z.object({
  cause: z.enum(INTERRUPTION_CAUSES),
  eventId: idSchema,
  passId: idSchema,
  lastPointAt: timestampSchema.nullable(),
});

/** Holds the latest interruption. */
type InterruptionStore = {
  /** Returns the write that must commit with the transition that ends the event's recording. */
  buildWrite: (
    event: EventWithPasses,
    cause: InterruptionCause,
  ) => SqlStatement;
  /** Clears the interruption if its event has moved on, and returns what remains. */
  refreshInterruption: () => Interruption | null;
  clearInterruption: () => void;
};

export const loadInterruptionStore = async (
  context: ServiceContext,
  eventStore: EventStore,
): Promise<InterruptionStore> => {
  const storedValue = await loadStoredValue(
    context,
    'interruption',
    storedInterruptionSchema,
  );
  let hasRecordedPoints = false;
  eventStore.newPoints.subscribe(() => {
    hasRecordedPoints = true;
  });
  const restoredEventId = storedValue.getValue()?.eventId;
  if (restoredEventId) {
    await eventStore.loadEvent(restoredEventId);
  }

  const clearInterruption = (): void => storedValue.setValue(null);

  return {
    buildWrite: ({ id, passes }, cause) => {
      const passId = passes[passes.length - 1].id;
      const lastPointAt = eventStore.getLastPoint(passId)?.timestamp ?? null;
      return storedValue.buildWrite({
        cause,
        eventId: id,
        passId,
        lastPointAt,
      });
    },
    refreshInterruption: () => {
      const interruption = storedValue.getValue();
      if (!interruption) {
        return null;
      }
      const { passId, ...fields } = interruption;
      const event = eventStore.getEvent(fields.eventId);
      if (event?.status !== 'paused' || event.passes.at(-1)?.id !== passId) {
        clearInterruption();
        return null;
      }
      return {
        ...fields,
        eventName: event.name,
        landId: event.landId,
        isRestored: !hasRecordedPoints,
      };
    },
    clearInterruption,
  };
};
