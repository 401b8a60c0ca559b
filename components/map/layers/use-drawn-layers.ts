import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { createFootprintLayer } from '../../../geometry/rendering/footprint-layer';
import { createPathLayer } from '../../../geometry/rendering/path-layer';
import type { PathLine } from '../../../geometry/rendering/path-layer';
import type { RenderChunk, Viewport } from '../../../geometry/types';
import { useServices } from '../../app/app-context';
import { useStableValue } from '../../generic/use-stable-value';
import type { DrawnLayer, MapLayer, PathPass } from './map-layer';

const NO_CHUNKS: RenderChunk[] = [];
const NO_LINES: PathLine[] = [];
const subscribeToNothing = (): (() => void) => () => {};

/** A null `viewport` suspends all reading and render work. */
const useFootprintChunks = (
  overlay: Extract<MapLayer, { type: 'footprint' }> | undefined,
  budgetShare: number,
  viewport: Viewport | null,
  onError: () => void,
): RenderChunk[] => {
  const { footprints } = useServices();
  const scope = useStableValue(overlay?.scope);
  const swathM = overlay?.swathM;
  // The outline serves the first paint only, so a new one does not replace the layer.
  const outlineRef = useRef<string | null>(null);
  outlineRef.current = overlay?.outlineGeoJson ?? null;

  const layer = useMemo(
    () =>
      scope && swathM
        ? createFootprintLayer({
            tileSource: footprints.getTileSource(scope),
            outlineGeoJson: outlineRef.current,
            swathM,
            budgetShare,
            onError,
          })
        : null,
    [budgetShare, footprints, onError, scope, swathM],
  );
  useEffect(() => () => layer?.dispose(), [layer]);
  useEffect(() => layer?.setViewport(viewport), [layer, viewport]);
  return useSyncExternalStore(
    layer?.subscribe ?? subscribeToNothing,
    () => layer?.getChunks() ?? NO_CHUNKS,
  );
};

const usePathLines = (
  pathPass: PathPass | null,
  viewport: Viewport | null,
  onError: () => void,
): PathLine[] => {
  const { passes } = useServices();
  const pass = useStableValue(pathPass);
  const path = useMemo(() => ({ pass, layer: createPathLayer() }), [pass]);
  useEffect(
    () =>
      path.pass === null
        ? undefined
        : passes.watchPoints(path.pass, path.layer.appendPoints, onError),
    [passes, onError, path],
  );
  useEffect(() => () => path.layer.setViewport(null), [path]);
  useEffect(() => path.layer.setViewport(viewport), [path, viewport]);
  return useSyncExternalStore(path.layer.subscribe, path.layer.getLines);
};

/** Returns one `DrawnLayer` per layer, in order. A null `viewport` suspends all work. */
export const useDrawnLayers = (
  layers: MapLayer[],
  viewport: Viewport | null,
  onError: () => void,
): DrawnLayer[] => {
  const [upper, lower] = layers
    .filter(layer => layer.type === 'footprint')
    .reverse();
  const path = layers.find(layer => layer.type === 'path');
  const chunksByLayer = new Map<MapLayer, RenderChunk[]>([
    [upper, useFootprintChunks(upper, 0.6, viewport, onError)],
    [lower, useFootprintChunks(lower, 0.4, viewport, onError)],
  ]);
  const lines = usePathLines(path?.pass ?? null, viewport, onError);
  return layers.map(layer => ({
    key: layer.key,
    style: layer.style,
    chunks: chunksByLayer.get(layer) ?? NO_CHUNKS,
    lines: layer === path ? lines : NO_LINES,
  }));
};
