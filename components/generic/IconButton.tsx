import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import type { ThemeColor } from '../../stylesheets/theme';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export type IconAction = {
  label: string;
  icon: IconComponent;
  onPress: () => void;
};

type Props = TouchableProps & IconAction & { color?: ThemeColor };

export const IconButton = ({
  label,
  icon: Icon,
  color = 'accent',
  style,
  ...touchableProps
}: Props): ReactElement => (
  <Touchable
    aria-label={label}
    style={[commonStyles.centered, styles.button, style]}
    {...touchableProps}
  >
    <Icon size={24} color={useTheme()[color]} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
