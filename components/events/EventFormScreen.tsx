import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { Pass } from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import type { EventOverview } from '../../models/read-models';
import { createSwathEntry, swathEntrySchema } from '../../models/swath-entry';
import { eventInputSchema } from '../../models/search-event';
import { decimalSeparator } from '../../translation/locale-formats';
import { getSwathUnitLabel } from '../../translation/measurements';
import { Field } from '../forms/Field';
import { FormScreen } from '../forms/FormScreen';
import { SwathField, TextField } from '../forms/TextField';
import { useEntityForm } from '../forms/use-entity-form';
import { usePlatformComponents, useServices } from '../app/app-context';
import { useOneTimeQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { Button } from '../generic/Button';
import { useAppNavigation, useOpenEventMap } from '../navigation';
import type { ScreenProps } from '../navigation';
import { useMovePassToNewEvent } from '../passes/use-move-pass';
import { suggestEventName } from './event-texts';

const eventFormSchema = eventInputSchema.extend({ swathM: swathEntrySchema });

type Props = {
  landId: string;
  event?: EventOverview;
  /** A pass that Save moves into the new event, with the swath of its current event. */
  movedPass?: Pass & { swathM: number };
};

const EventForm = ({ landId, event, movedPass }: Props): ReactElement => {
  const { t } = useTranslation();
  const { events, settings, clock } = useServices();
  const { DatePicker } = usePlatformComponents();
  const navigation = useAppNavigation();
  const openEventMap = useOpenEventMap();
  const movePassToNewEvent = useMovePassToNewEvent(movedPass);
  const startMs = movedPass
    ? Date.parse((movedPass.trim ?? movedPass).startedAt)
    : clock.getTimeMs();
  const { units, defaultSwathM } = settings.store.getState();
  const { form, updateValues, ...saveControls } = useEntityForm({
    schema: eventFormSchema,
    initialValues: {
      name: event?.name ?? '',
      date: event?.date ?? toCalendarDate(startMs),
      swathM: createSwathEntry(
        (event ?? movedPass)?.swathM ?? defaultSwathM,
        units,
        decimalSeparator,
      ),
    },
    saveValues: input =>
      event
        ? events.updateEvent(event.id, input).then(() => event.id)
        : events.createEvent(landId, input).then(movePassToNewEvent),
    onSaved: eventId =>
      event ? navigation.goBack() : openEventMap({ landId, eventId }),
  });
  const suggestedName = suggestEventName(form.watch('date'), startMs);
  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.new')}
      subtitle={
        movedPass && t('passes.moveToNewEvent', { index: movedPass.index })
      }
      {...saveControls}
    >
      <TextField control={form.control} name="name" label={t('form.name')} />
      {!event && (
        <Button
          label={t('events.useName', { name: suggestedName })}
          variant="tonal"
          onPress={() => {
            updateValues({ name: suggestedName });
            Keyboard.dismiss();
          }}
          style={styles.suggestion}
        />
      )}
      <Field
        label={t('events.date')}
        error={form.formState.errors.date?.message}
      >
        <DatePicker
          value={form.watch('date')}
          accessibilityLabel={t('events.date')}
          onChange={date => updateValues({ date })}
        />
      </Field>
      <SwathField
        control={form.control}
        name="swathM"
        label={t('events.swath', { unit: getSwathUnitLabel(units) })}
        hint={t(
          event?.passCount ? 'events.swathRebuildHint' : 'form.swathHint',
        )}
      />
    </FormScreen>
  );
};

export const EventFormScreen = ({
  route,
}: ScreenProps<'EventForm'>): ReactElement => {
  const { landId, eventId, movedPass } = route.params;
  const query = useOneTimeQuery(
    async ({ events }): Promise<Omit<Props, 'landId'> | null> => {
      if (movedPass) {
        const source = await events.getEvent(movedPass.eventId);
        const pass = source?.passes.find(({ id }) => id === movedPass.id);
        return source && pass
          ? { movedPass: { ...pass, swathM: source.swathM } }
          : null;
      }
      const event =
        eventId === undefined ? undefined : await events.getEvent(eventId);
      return event === null ? null : { event };
    },
  );
  return query.data ? (
    <EventForm landId={landId} {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start', marginTop: -10 },
});
