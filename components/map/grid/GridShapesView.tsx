import { isEqual } from 'es-toolkit/predicate';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { toCoordinate, toScreenPoint } from '../camera';
import type { MapCamera, MapLayout } from '../camera';
import type { DrawnLayer } from '../layers/map-layer';
import { GridShapes } from './GridShapes';

const MARGIN_DP = 96;
const MAX_ZOOM_DIFFERENCE = 0.15;

type Props = { camera: MapCamera; layout: MapLayout; layers: DrawnLayer[] };

/** The same view as `camera`, centered on the middle of the frame whatever its padding. */
const removePadding = (camera: MapCamera, layout: MapLayout): MapCamera => ({
  ...camera,
  center: toCoordinate(
    { x: layout.width / 2, y: layout.height / 2 },
    camera,
    layout,
  ),
});

const isRasterUsable = (
  rasterCamera: MapCamera,
  camera: MapCamera,
  layout: MapLayout,
): boolean => {
  const { width, height } = layout;
  const rasterLayout = { width, height, padding: { top: 0, bottom: 0 } };
  const coversCorner = (x: number, y: number): boolean => {
    const point = toScreenPoint(
      toCoordinate({ x, y }, camera, layout),
      rasterCamera,
      rasterLayout,
    );
    return (
      Math.abs(point.x - width / 2) <= width / 2 + MARGIN_DP &&
      Math.abs(point.y - height / 2) <= height / 2 + MARGIN_DP
    );
  };
  return (
    Math.abs(rasterCamera.zoom - camera.zoom) < MAX_ZOOM_DIFFERENCE &&
    [0, width].every(x => [0, height].every(y => coversCorner(x, y)))
  );
};

type RasterProps = Omit<Props, 'layout'> & { width: number; height: number };

const Raster = memo(({ camera, width, height, layers }: RasterProps) => (
  <Svg width={width} height={height}>
    <G
      transform={`translate(${width / 2} ${height / 2}) rotate(${-camera.headingDeg})`}
    >
      <GridShapes camera={camera} layers={layers} />
    </G>
  </Svg>
));

/**
 * The layers in a view of their own, larger than the map. Any change inside an SVG rasterizes all
 * of it, so a small camera movement only transforms the view.
 */
export const GridShapesView = ({
  camera,
  layout,
  layers,
}: Props): ReactElement => {
  const [rasterCamera, setRasterCamera] = useState(() =>
    removePadding(camera, layout),
  );
  const centeredCamera = removePadding(camera, layout);
  if (
    !isRasterUsable(rasterCamera, camera, layout) &&
    !isEqual(rasterCamera, centeredCamera)
  ) {
    setRasterCamera(centeredCamera);
  }
  const width = layout.width + 2 * MARGIN_DP;
  const height = layout.height + 2 * MARGIN_DP;
  const center = toScreenPoint(rasterCamera.center, camera, layout);
  const transform = [
    { translateX: center.x - layout.width / 2 },
    { translateY: center.y - layout.height / 2 },
    { rotate: `${rasterCamera.headingDeg - camera.headingDeg}deg` },
    { scale: 2 ** (camera.zoom - rasterCamera.zoom) },
  ];
  return (
    <View style={[styles.raster, { width, height, transform }]}>
      <Raster
        camera={rasterCamera}
        width={width}
        height={height}
        layers={layers}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  raster: {
    position: 'absolute',
    top: -MARGIN_DP,
    left: -MARGIN_DP,
    pointerEvents: 'none',
    // Gives the view a compositor layer.
    backfaceVisibility: 'hidden',
  },
});
