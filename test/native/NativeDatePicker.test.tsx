import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../native/NativeDatePicker';

const LOCAL_NOON = new Date(2026, 0, 9, 12);
const DAY_BOUNDARIES = [
  new Date(2026, 1, 3, 0, 30),
  new Date(2026, 1, 3, 23, 30),
];

const pressButton = () =>
  fireEvent.press(screen.getByRole('button', { name: /^Date/ }));
const queryCalendar = () => screen.UNSAFE_queryByType('RNDateTimePicker');

const openPicker = (platform, props = {}) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      value="2026-01-09"
      accessibilityLabel="Date"
      onChange={onChange}
      {...props}
    />,
  );
  pressButton();
  return onChange;
};

afterEach(() => jest.restoreAllMocks());

describe('iOS', () => {
  it('toggles a calendar that shows the value', () => {
    openPicker('ios');
    expect(queryCalendar().props).toMatchObject({
      date: LOCAL_NOON.getTime(),
      mode: 'date',
      displayIOS: 'inline',
    });
    pressButton();
    expect(queryCalendar()).toBeNull();
  });

  it.each(DAY_BOUNDARIES)('reports the local day of %p', date => {
    const onChange = openPicker('ios');
    fireEvent(queryCalendar(), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
    expect(onChange.mock.calls).toEqual([['2026-02-03']]);
  });
});

describe('Android', () => {
  it.each(DAY_BOUNDARIES)(
    'opens the dialog and reports the local day of %p',
    date => {
      const openDialog = jest
        .spyOn(DateTimePickerAndroid, 'open')
        .mockImplementation(() => {});
      const onChange = openPicker('android');
      const [dialogProps] = openDialog.mock.calls[0];
      expect(dialogProps).toMatchObject({ mode: 'date', value: LOCAL_NOON });
      expect(queryCalendar()).toBeNull();
      // The deprecated `onChange` would also fire on Cancel.
      expect(dialogProps.onChange).toBeUndefined();

      dialogProps.onValueChange({}, date);
      expect(onChange.mock.calls).toEqual([['2026-02-03']]);
    },
  );
});

describe('the time mode', () => {
  const TIME_PROPS = { mode: 'time', value: '09:05' };
  const CHOSEN_TIME = new Date(2026, 0, 14, 17, 30);

  it('uses a spinner on iOS', () => {
    const onChange = openPicker('ios', TIME_PROPS);
    expect(queryCalendar().props).toMatchObject({
      mode: 'time',
      displayIOS: 'spinner',
    });
    fireEvent(queryCalendar(), 'change', {
      nativeEvent: { timestamp: CHOSEN_TIME.getTime() },
    });
    expect(onChange.mock.calls).toEqual([['17:30']]);
  });

  it('opens the time dialog on Android', () => {
    const openDialog = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(() => {});
    const onChange = openPicker('android', TIME_PROPS);
    const [{ mode, value, onValueChange }] = openDialog.mock.calls[0];
    expect([mode, value.getHours(), value.getMinutes()]).toEqual([
      'time',
      9,
      5,
    ]);
    onValueChange({}, CHOSEN_TIME);
    expect(onChange.mock.calls).toEqual([['17:30']]);
  });
});
