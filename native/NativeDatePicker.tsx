import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { DatePickerProps } from '../components/forms/date-picker-props';
import { PickerButton } from '../components/forms/PickerButton';
import { CalendarIcon, ClockIcon } from '../components/generic/icons';
import { parseCalendarDate, toCalendarDate } from '../models/calendar-date';
import { parseLocalTime, toTimeOfDay } from '../models/time-of-day';
import type { TimeOfDay } from '../models/time-of-day';
import { formatDate } from '../translation/locale-formats';

/** A day without a daylight-saving change, on which every time of day exists. */
const TIME_PICKER_DATE = '2026-01-14';

const MODES = {
  date: {
    icon: CalendarIcon,
    iosDisplay: 'inline',
    parseValue: parseCalendarDate,
    formatValue: toCalendarDate,
  },
  time: {
    icon: ClockIcon,
    iosDisplay: 'spinner',
    parseValue: (time: TimeOfDay): Date =>
      parseLocalTime(TIME_PICKER_DATE, time),
    formatValue: toTimeOfDay,
  },
} as const;

/** Opens Android's dialog, or toggles iOS's picker below the button. */
export const NativeDatePicker = ({
  mode = 'date',
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement => {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { icon, iosDisplay, parseValue, formatValue } = MODES[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    onValueChange: (_event: unknown, date: Date) => onChange(formatValue(date)),
  } as const;

  const handlePress = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      setIsPickerVisible(!isPickerVisible);
    }
  };

  return (
    <View>
      <PickerButton
        text={formatDate(pickerProps.value, mode)}
        icon={icon}
        accessibilityLabel={accessibilityLabel}
        onPress={handlePress}
      />
      {isPickerVisible && (
        <DateTimePicker {...pickerProps} display={iosDisplay} />
      )}
    </View>
  );
};
