import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';
import { Caption, Heading } from '../generic/AppText';

const MAX_FONT_SCALE = 1.3;

type Props = { title: string; subtitle?: string; children?: ReactNode };

/** The chip in the header of a full-screen map. */
export const MapTitle = ({
  title,
  subtitle,
  children,
}: Props): ReactElement => (
  <View style={useStyles().chip}>
    <Heading
      variant="strong"
      color="text"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {title}
    </Heading>
    {subtitle !== undefined && (
      <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{subtitle}</Caption>
    )}
    {children}
  </View>
);

const useStyles = createThemedStyles(theme => ({
  chip: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: SIZES.radius,
    backgroundColor: theme.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
