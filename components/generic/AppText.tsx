import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { useTheme } from '../../stylesheets/theme';
import type { ThemeColor } from '../../stylesheets/theme';
import { textStyles } from '../../stylesheets/typography';
import type { TextVariant } from '../../stylesheets/typography';

type Props = TextProps & { variant?: TextVariant; color?: ThemeColor };

export const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement => {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: theme[color] }, style]}
      {...textProps}
    />
  );
};

export const Heading = (props: Props): ReactElement => (
  <AppText role="heading" variant="heading" color="accent" {...props} />
);

export const Caption = (props: Props): ReactElement => (
  <AppText variant="caption" color="secondaryText" {...props} />
);
