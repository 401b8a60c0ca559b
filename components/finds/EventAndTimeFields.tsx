import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FindDraft, SearchEvent, Timestamp } from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import { parseLocalTime, toTimeOfDay } from '../../models/time-of-day';
import { usePlatformComponents } from '../app/app-context';
import { useChoosers } from '../events/use-choosers';
import { Field } from '../forms/Field';
import { PickerButton } from '../forms/PickerButton';
import { ChevronDownIcon } from '../generic/icons';

type Props = {
  event: SearchEvent;
  foundAt: Timestamp;
  onChange: (changes: Partial<FindDraft>) => void;
};

export const EventAndTimeFields = ({
  event,
  foundAt,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const { chooseEvent } = useChoosers();
  const date = toCalendarDate(new Date(foundAt));
  const time = toTimeOfDay(new Date(foundAt));
  const updateFoundAt = (instant: Date): void => {
    if (isValid(instant)) {
      onChange({ foundAt: instant.toISOString() });
    }
  };
  return (
    <>
      <Field label={t('finds.event')}>
        <PickerButton
          text={event.name}
          icon={ChevronDownIcon}
          accessibilityLabel={t('finds.event')}
          onPress={() =>
            chooseEvent({
              title: t('finds.chooseEvent'),
              landId: event.landId,
              excludedEventId: event.id,
              onChoose: ({ id }) => onChange({ eventId: id }),
            })
          }
        />
      </Field>
      <Field label={t('events.date')}>
        <DatePicker
          value={date}
          accessibilityLabel={t('events.date')}
          onChange={nextDate => updateFoundAt(parseLocalTime(nextDate, time))}
        />
      </Field>
      <Field label={t('finds.time')}>
        <DatePicker
          mode="time"
          value={time}
          accessibilityLabel={t('finds.time')}
          onChange={nextTime => updateFoundAt(parseLocalTime(date, nextTime))}
        />
      </Field>
    </>
  );
};
