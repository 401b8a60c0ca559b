import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { acceptPress } from './double-tap-guard';

type GuardedPressableProps = PressableProps & {
  /** For a stepper, where each of several quick presses counts. */
  isRepeatable?: boolean;
};

export type TouchableProps = Omit<GuardedPressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` that ignores the second tap of a double tap. */
export const GuardedPressable = ({
  isRepeatable,
  onPress,
  ...pressableProps
}: GuardedPressableProps): ReactElement => (
  <Pressable
    onPress={event => acceptPress(event, isRepeatable) && onPress?.(event)}
    {...pressableProps}
  />
);

/** A `GuardedPressable` with the app's pressed and disabled appearance. */
export const Touchable = ({
  style,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <GuardedPressable
    role="button"
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
