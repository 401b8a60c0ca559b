import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` with the app's pressed and disabled appearance. */
export const Touchable = ({
  style,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <Pressable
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
