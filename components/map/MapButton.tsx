import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, FLOATING_SHADOW } from '../../stylesheets/theme';
import { IconButton } from '../generic/IconButton';
import type { IconAction } from '../generic/IconButton';

type Props = IconAction & {
  /** Makes the button a switch. */
  isOn?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const MapButton = ({ isOn, style, ...action }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <IconButton
      {...action}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      color={isOn ? 'onPrimary' : 'accent'}
      style={[styles.button, isOn && styles.on, style]}
    />
  );
};

const useStyles = createThemedStyles(theme => ({
  button: {
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: theme.surface,
    boxShadow: FLOATING_SHADOW,
  },
  on: { backgroundColor: theme.primary },
}));
