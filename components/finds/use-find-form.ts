import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import type { FindDraft, Timestamp } from '../../models';
import { findInputSchema } from '../../models/find';
import { getFoundAt } from '../../models/find-date';
import type { EventDetail } from '../../models/read-models';
import { toTimestamp } from '../../models/timestamp';
import { useServices } from '../app/app-context';
import { useServiceQuery } from '../app/queries';
import { useEntityForm } from '../forms/use-entity-form';
import { useAppNavigation } from '../navigation';
import type { InitialDraft } from './initial-draft';
import { useDraftStorage } from './use-draft-storage';

type FindForm = ReturnType<typeof useEntityForm<FindDraft, unknown, string>> & {
  draft: FindDraft;
  /** The event of `draft.eventId`. */
  event: EventDetail;
  /** The time that Save would store. */
  foundAt: Timestamp;
};

export const useFindForm = (
  initial: InitialDraft,
  isRestored: boolean,
): FindForm => {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const [openedAt] = useState(() => toTimestamp(clock.getTimeMs()));
  const isNew = initial.draft.findId === null;
  const entityForm = useEntityForm<FindDraft, unknown, string>({
    schema: findInputSchema,
    initialValues: initial.draft,
    isInitiallyUnsaved: isRestored,
    saveValues: (_output, values) => storage.saveFind({ ...values, foundAt }),
    onSaved: isNew
      ? savedFindId =>
          navigation.dispatch(
            StackActions.popTo(
              'EventMap',
              { findId: undefined, savedFindId },
              { merge: true },
            ),
          )
      : undefined,
    onClose: () => storage.discardDraft(),
  });
  const { form } = entityForm;
  // A copy, because react-hook-form mutates its values.
  const draft = { ...form.watch() };
  const storage = useDraftStorage(
    isNew || isRestored || form.formState.isDirty ? draft : null,
  );
  const event =
    useServiceQuery(
      ['find-event', draft.eventId],
      ({ events }) => events.getEvent(draft.eventId),
      {
        keepsPreviousData: true,
      },
    ).data ?? initial.event;
  const foundAt = getFoundAt(draft, event, openedAt);
  return { ...entityForm, draft, event, foundAt };
};
