import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';
import type { IconComponent } from '../generic/icons';
import { Touchable } from '../generic/Touchable';

const ICON_SIZE_DP = 20;

type Props = {
  label: string;
  icon: IconComponent;
  /** The button's share of the row, which no label or state changes. */
  widthRatio: number;
  isPrimary?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A recording command, with its icon above its label so that four fit a narrow phone. */
export const CommandButton = ({
  label,
  icon: Icon,
  widthRatio,
  isPrimary,
  isBusy,
  ...touchableProps
}: Props): ReactElement => {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'accent';
  const iconColor = useTheme()[color];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[styles.button, isPrimary && styles.primary, { flex: widthRatio }]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon
          size={ICON_SIZE_DP}
          color={iconColor}
          fill={isPrimary ? iconColor : 'none'}
        />
      )}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(theme => ({
  button: {
    minHeight: SIZES.recordingControl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.accent,
  },
  primary: { backgroundColor: theme.primary, borderColor: theme.primary },
}));
