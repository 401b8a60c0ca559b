import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';

const eventFormSchema = eventInputSchema.extend({ swathM: swathEntrySchema });

const EventForm = ({
  landId,
  event,
}: {
  landId: string;
  event?: EventOverview;
}): ReactElement => {
  const { t } = useTranslation();
  const { events, settings, clock } = useServices();
  const { DatePicker } = usePlatformComponents();
  const navigation = useAppNavigation();
  const { units, defaultSwathM } = settings.store.getState();
  const { form, updateValues, ...saveControls } = useEntityForm({
    schema: eventFormSchema,
    initialValues: {
      name: event?.name ?? '',
      date: event?.date ?? toCalendarDate(clock.getTimeMs()),
      swathM: createSwathEntry(
        event?.swathM ?? defaultSwathM,
        units,
        decimalSeparator,
      ),
    },
    saveValues: input =>
      event
        ? events.updateEvent(event.id, input).then(() => event.id)
        : events.createEvent(landId, input),
    onSaved: eventId =>
      event ? navigation.goBack() : navigation.replace('EventMap', { eventId }),
  });
  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.new')}
      {...saveControls}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoFocus={!event}
      />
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
  const { landId, eventId } = route.params;
  const query = useOneTimeQuery(async ({ events }) => {
    const event =
      eventId === undefined ? undefined : await events.getEvent(eventId);
    return event === null ? null : { event };
  });
  return query.data ? (
    <EventForm landId={landId} {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
