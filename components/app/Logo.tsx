import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';

/** The path of assets/logo.svg; a test compares the two. */
const LOGO_PATH =
  'M3 20V8.5a4.5 4.5 0 0 1 9 0v8a4.5 4.5 0 0 0 9 0v-5M21 4.2a.8.8 0 1 0 0 1.6a.8.8 0 1 0 0-1.6';

export const Logo = ({ size }: { size: number }): ReactElement => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d={LOGO_PATH}
      fill="none"
      stroke={useTheme().onPrimary}
      strokeWidth={3}
      strokeLinecap="round"
    />
  </Svg>
);
