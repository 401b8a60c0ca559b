import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  getMetersPerDp,
  getWorldSizeDp,
  projectCoordinate,
} from '../../../geometry/mercator';
import { getRoundLength } from '../../../models/units';
import { useTheme } from '../../../stylesheets/theme';
import { useUnits } from '../../app/app-context';
import type { MapCamera } from '../camera';
import { MAX_SCALE_LENGTH_DP } from '../ScaleBar';

type Props = { camera: MapCamera; radiusDp: number };

/** Squares of the scale bar's length, north-up, with the camera's center at (0, 0). */
export const GridLines = ({ camera, radiusDp }: Props): ReactElement => {
  // A spacing that varied continuously with latitude would slide the lines over the ground.
  const metersPerDp = getMetersPerDp(
    Math.round(camera.center.lat * 10) / 10,
    camera.zoom,
  );
  const spacingDp =
    getRoundLength(MAX_SCALE_LENGTH_DP * metersPerDp, useUnits()).lengthM /
    metersPerDp;
  const center = projectCoordinate(camera.center);
  const lineCount = Math.ceil(radiusDp / spacingDp);
  const getOffsets = (worldPosition: number): number[] =>
    range(-lineCount, lineCount + 1).map(
      index =>
        index * spacingDp -
        ((worldPosition * getWorldSizeDp(camera.zoom)) % spacingDp),
    );
  const commands = [
    ...getOffsets(center.x).map(
      x => `M${x.toFixed(1)} ${-radiusDp}V${radiusDp}`,
    ),
    ...getOffsets(center.y).map(
      y => `M${-radiusDp} ${y.toFixed(1)}H${radiusDp}`,
    ),
  ];
  return <Path d={commands.join('')} stroke={useTheme().mapGrid} fill="none" />;
};
