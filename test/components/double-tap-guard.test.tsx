import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../../components/generic/Touchable';

jest.useFakeTimers();

let startMs = 0;

/** Presses one control at (100, 100), then another, and returns whether that one responded. */
const isSecondPressAccepted = (
  delayMs,
  coordinates,
  isFirstRepeatable = false,
) => {
  startMs += 10_000;
  const onSecondPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" isRepeatable={isFirstRepeatable} />
      <Touchable aria-label="Second" isRepeatable onPress={onSecondPress} />
    </>,
  );
  fireEvent.press(screen.getByLabelText('First'), {
    nativeEvent: { pageX: 100, pageY: 100, timestamp: startMs },
  });
  fireEvent.press(screen.getByLabelText('Second'), {
    nativeEvent: { ...coordinates, timestamp: startMs + delayMs },
  });
  return onSecondPress.mock.calls.length === 1;
};

test.each([
  [80, { pageX: 100, pageY: 100 }, false],
  [599, { pageX: 116, pageY: 116 }, false],
  [600, { pageX: 100, pageY: 100 }, true],
  [80, { pageX: 125, pageY: 100 }, true],
  [80, {}, true],
  [80, { pageX: 0, pageY: 0 }, true],
])(
  'a press after %d ms at %j is accepted: %s',
  (delayMs, coordinates, expected) => {
    expect(isSecondPressAccepted(delayMs, coordinates)).toBe(expected);
  },
);

test('a press on a stepper blocks no later press', () => {
  expect(isSecondPressAccepted(80, { pageX: 100, pageY: 100 }, true)).toBe(
    true,
  );
});
