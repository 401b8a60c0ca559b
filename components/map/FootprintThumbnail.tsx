import { memo } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getCoordinateBounds } from '../../geometry/bounds';
import { parseOutline } from '../../geometry/rendering/outline';
import {
  commonStyles,
  createThemedStyles,
  MAP_COLORS,
  useTheme,
} from '../../stylesheets/theme';
import { MapIcon } from '../generic/icons';
import { projectCoordinate } from './camera';
import {
  createRelativePath,
  joinRelativePaths,
  WORLD_SIZE_UNITS,
} from './svg-paths';

const drawOutline = (
  geoJson: string,
): { viewBox: string; pathData: string } | null => {
  const rings = parseOutline(geoJson).flatMap(({ outer, holes }) => [
    outer,
    ...holes,
  ]);
  const bounds = getCoordinateBounds(rings.flat());
  if (!bounds) {
    return null;
  }
  const min = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const max = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  return {
    viewBox: `0 0 ${(max.x - min.x) * WORLD_SIZE_UNITS} ${(max.y - min.y) * WORLD_SIZE_UNITS}`,
    pathData: joinRelativePaths([createRelativePath(rings)], {
      x: min.x * WORLD_SIZE_UNITS,
      y: min.y * WORLD_SIZE_UNITS,
    }),
  };
};

type Props = { geoJson: string | null; style: StyleProp<ViewStyle> };

export const FootprintThumbnail = memo(({ geoJson, style }: Props) => {
  const theme = useTheme();
  const styles = useStyles();
  const drawing = geoJson === null ? null : drawOutline(geoJson);
  return (
    <View aria-hidden style={[commonStyles.centered, styles.frame, style]}>
      {drawing ? (
        <View style={styles.drawing}>
          <Svg width="100%" height="100%" viewBox={drawing.viewBox}>
            {/* The hairline keeps a long, narrow footprint visible. */}
            <Path
              d={drawing.pathData}
              fill={MAP_COLORS.footprint}
              fillRule="evenodd"
              stroke={MAP_COLORS.footprint}
              strokeWidth={0.4}
              vectorEffect="non-scaling-stroke"
            />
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
