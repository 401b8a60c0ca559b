import { isEqual } from 'es-toolkit/predicate';
import { createFootprintLayer } from '../../../geometry/rendering/footprint-layer';
import { createMapRenderer } from './map-renderer';
import type { MapRenderer, MapRendererOptions } from './map-renderer';
import { createPathLayer } from '../../../geometry/rendering/path-layer';
import { createShapeLayer } from '../../../geometry/rendering/shape-layer';
import { NO_SHAPES } from '../../../geometry/rendering/shapes';
import type {
  LayerShapes,
  LayerSource,
} from '../../../geometry/rendering/shapes';
import type { Services } from '../../../services/types';
import type { DrawnLayer, MapLayer } from './map-layer';

export type DrawingServices = {
  footprints: Pick<Services['footprints'], 'getTileSource'>;
  passes: Pick<Services['passes'], 'watchPoints'>;
};

type MapDrawingOptions = MapRendererOptions & { services: DrawingServices };

export type MapDrawing = Omit<MapRenderer, 'setSources'> & {
  /** Cheap for a layer whose content is unchanged. */
  setLayers: (layers: MapLayer[]) => void;
  getLayers: () => DrawnLayer[];
  /** Releases the caches and subscriptions. A later `setLayers` starts again. */
  dispose: () => void;
};

/** What a layer's source depends on. An outline serves the first paint only, so it is left out. */
const getSourceInputs = (layer: MapLayer): unknown[] => {
  switch (layer.type) {
    case 'footprint':
      return [layer.scope, layer.swathM];
    case 'path':
      return [layer.pass];
    case 'shapes':
      return [layer.polygons, layer.lines, layer.style];
  }
};

const createFootprintSource = (
  { scope, outlineGeoJson, swathM }: Extract<MapLayer, { type: 'footprint' }>,
  { footprints: { getTileSource } }: DrawingServices,
): LayerSource => {
  const options = { tileSource: getTileSource(scope), outlineGeoJson, swathM };
  if (scope.type !== 'other-events') {
    return createFootprintLayer(options);
  }
  const { eventId, landId } = scope;
  return {
    ...createFootprintLayer({
      ...options,
      subtractedSource: getTileSource({ type: 'event', eventId }),
    }),
    // An event over earlier ground cuts it into thousands of fragments. The land's union shows the
    // same ground around the event in few polygons, and tints the event's own.
    fallback: createFootprintLayer({
      tileSource: getTileSource({ type: 'land', landId }),
      outlineGeoJson: null,
      swathM,
    }),
  };
};

const createSource = (
  layer: MapLayer,
  { services, onError }: MapDrawingOptions,
): LayerSource => {
  switch (layer.type) {
    case 'footprint':
      return createFootprintSource(layer, services);
    case 'path':
      return createPathLayer(onPoints =>
        services.passes.watchPoints(layer.pass, onPoints, onError),
      );
    case 'shapes':
      return createShapeLayer({
        polygons: layer.polygons ?? [],
        lines: layer.lines ?? [],
        isFilled: layer.style.fillColor !== undefined,
        isOutlined: layer.style.strokeColor !== undefined,
      });
  }
};

export const toDrawnLayers = (
  layers: MapLayer[],
  shapesByKey: Record<string, LayerShapes>,
): DrawnLayer[] =>
  layers.map(({ key, style }) => ({
    key,
    style,
    ...(shapesByKey[key] ?? NO_SHAPES),
  }));

/** Turns a map's layers into what its surface draws. Uses no React. */
export const createMapDrawing = (options: MapDrawingOptions): MapDrawing => {
  const { setSources, ...renderer } = createMapRenderer(options);
  let entries: { layer: MapLayer; source: LayerSource }[] = [];

  const setLayers = (layers: MapLayer[]): void => {
    entries = layers.map(layer => {
      const previous = entries.find(entry => entry.layer.key === layer.key);
      const isUnchanged =
        previous &&
        isEqual(getSourceInputs(previous.layer), getSourceInputs(layer));
      return {
        layer,
        source: isUnchanged ? previous.source : createSource(layer, options),
      };
    });
    setSources(
      new Map(entries.map(({ layer, source }) => [layer.key, source])),
    );
  };

  return {
    ...renderer,
    setLayers,
    getLayers: () =>
      toDrawnLayers(
        entries.map(({ layer }) => layer),
        renderer.getShapes(),
      ),
    dispose: () => setLayers([]),
  };
};
