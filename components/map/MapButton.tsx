import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';
import { IconButton } from '../generic/IconButton';
import type { IconAction } from '../generic/IconButton';
import { ScanIcon } from '../generic/icons';
import type { TouchableProps } from '../generic/Touchable';
import { useIsNarrow } from '../generic/use-is-narrow';

/** On a narrow screen, a column of four then fits above the sheet. */
export const useMapButtonSize = (): number =>
  useIsNarrow() ? SIZES.touchTarget : 52;

type Props = IconAction &
  Pick<TouchableProps, 'disabled' | 'isRepeatable'> & {
    /** Makes the button a switch. */
    isOn?: boolean;
  };

export const MapButton = ({ isOn, ...action }: Props): ReactElement => {
  const styles = useStyles();
  const sizeDp = useMapButtonSize();
  return (
    <IconButton
      {...action}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      color={isOn ? 'onPrimary' : 'accent'}
      style={[
        styles.button,
        { width: sizeDp, height: sizeDp, borderRadius: sizeDp / 2 },
        isOn && styles.on,
      ]}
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
    backgroundColor: theme.surface,
    boxShadow: FLOATING_SHADOW,
  },
  on: { backgroundColor: theme.primary },
}));
