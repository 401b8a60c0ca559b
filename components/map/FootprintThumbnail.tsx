import { memo } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  commonStyles,
  createThemedStyles,
  MAP_COLORS,
  useTheme,
} from '../../stylesheets/theme';
import { MapIcon } from '../generic/icons';
import { drawThumbnail } from './layers/thumbnail-drawing';

type Props = { geoJson: string | null; style: StyleProp<ViewStyle> };

export const FootprintThumbnail = memo(({ geoJson, style }: Props) => {
  const theme = useTheme();
  const styles = useStyles();
  const drawing = geoJson === null ? null : drawThumbnail(geoJson);
  return (
    <View aria-hidden style={[commonStyles.centered, styles.frame, style]}>
      {drawing ? (
        <View style={styles.drawing}>
          <Svg width="100%" height="100%" viewBox={drawing.viewBox}>
            {drawing.paths.map(({ pathData, opacity }, index) => (
              <Path
                key={index}
                d={pathData}
                fill={MAP_COLORS.footprint}
                fillOpacity={opacity}
                fillRule="evenodd"
              />
            ))}
          </Svg>
        </View>
      ) : (
        <MapIcon size={22} color={theme.secondaryText} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  frame: { borderRadius: 8, backgroundColor: theme.panel },
  drawing: {
    position: 'absolute',
    top: '8%',
    bottom: '8%',
    left: '8%',
    right: '8%',
  },
}));
