import type { ReactElement } from 'react';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
  useTheme,
} from '../../stylesheets/theme';
import type { ThemeColor } from '../../stylesheets/theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'accent',
  tonal: 'accent',
  text: 'accent',
  danger: 'onPrimary',
  dangerOutline: 'error',
} satisfies Record<string, ThemeColor>;

type Props = Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> & {
  label: string;
  icon?: IconComponent;
  isIconFilled?: boolean;
  variant?: keyof typeof CONTENT_COLORS;
};

export const Button = ({
  label,
  icon: Icon,
  isIconFilled,
  variant = 'primary',
  style,
  ...touchableProps
}: Props): ReactElement => {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const iconColor = useTheme()[color];
  return (
    <Touchable
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {Icon && (
        <Icon
          size={19}
          color={iconColor}
          fill={isIconFilled ? iconColor : 'none'}
        />
      )}
      <AppText
        variant="strong"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={[commonStyles.shrink, commonStyles.centeredText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(theme => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
    borderWidth: 1,
  },
  primary: { backgroundColor: theme.primary, borderColor: theme.primary },
  outline: { borderColor: theme.accent },
  tonal: { backgroundColor: theme.panel, borderColor: theme.panel },
  text: { borderWidth: 0 },
  danger: { backgroundColor: theme.danger, borderColor: theme.danger },
  dangerOutline: { borderColor: theme.error },
}));
