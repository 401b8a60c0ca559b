import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { DateButton } from '../components/forms/DateButton';
import type { DatePickerProps } from '../components/forms/date-picker-props';
import { parseCalendarDate, toCalendarDate } from '../models/calendar-date';

/** Opens Android's date dialog, or toggles iOS's calendar below the button. */
export const NativeDatePicker = ({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement => {
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const pickerProps = {
    mode: 'date',
    value: parseCalendarDate(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toCalendarDate(date)),
  } as const;

  const handlePress = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      setIsCalendarVisible(!isCalendarVisible);
    }
  };

  return (
    <View>
      <DateButton
        value={value}
        accessibilityLabel={accessibilityLabel}
        onPress={handlePress}
      />
      {isCalendarVisible && (
        <DateTimePicker {...pickerProps} display="inline" />
      )}
    </View>
  );
};
