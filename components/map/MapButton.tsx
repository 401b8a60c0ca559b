import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, FLOATING_SHADOW } from '../../stylesheets/theme';
import { IconButton } from '../generic/IconButton';
import type { IconAction } from '../generic/IconButton';
import { ScanIcon } from '../generic/icons';

export const MAP_BUTTON_SIZE_DP = 52;

type Props = IconAction & {
  /** Makes the button a switch. */
  isOn?: boolean;
};

export const MapButton = ({ isOn, ...action }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <IconButton
      {...action}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      color={isOn ? 'onPrimary' : 'accent'}
      style={[styles.button, isOn && styles.on]}
    />
  );
};

export const FitButton = ({
  onPress,
}: {
  onPress: () => void;
}): ReactElement => (
  <MapButton
    label={useTranslation().t('map.fit')}
    icon={ScanIcon}
    onPress={onPress}
  />
);

const useStyles = createThemedStyles(theme => ({
  button: {
    width: MAP_BUTTON_SIZE_DP,
    height: MAP_BUTTON_SIZE_DP,
    borderRadius: MAP_BUTTON_SIZE_DP / 2,
    backgroundColor: theme.surface,
    boxShadow: FLOATING_SHADOW,
  },
  on: { backgroundColor: theme.primary },
}));
