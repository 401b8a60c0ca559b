import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { createFootprintLayer } from '../../../geometry/rendering/footprint-layer';
import { createPathLayer } from '../../../geometry/rendering/path-layer';
import type { PathLine } from '../../../geometry/rendering/path-layer';
import type { RenderChunk, Viewport } from '../../../geometry/types';
import { useServices } from '../../app/app-context';
import { useStableValue } from '../../generic/use-stable-value';
import type { FootprintOverlay } from '../map-view-props';

const NO_CHUNKS: RenderChunk[] = [];
const subscribeToNothing = (): (() => void) => () => {};

/** A null `viewport` suspends all reading and render work. */
export const useFootprintChunks = (
  overlay: FootprintOverlay | undefined,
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

export const usePathLines = (
  passId: string | null,
  viewport: Viewport | null,
  onError: () => void,
): PathLine[] => {
  const { footprints } = useServices();
  const path = useMemo(() => ({ passId, layer: createPathLayer() }), [passId]);
  useEffect(
    () =>
      path.passId === null
        ? undefined
        : footprints.watchPassPoints(
            path.passId,
            path.layer.appendPoints,
            onError,
          ),
    [footprints, onError, path],
  );
  useEffect(() => () => path.layer.setViewport(null), [path]);
  useEffect(() => path.layer.setViewport(viewport), [path, viewport]);
  return useSyncExternalStore(path.layer.subscribe, path.layer.getLines);
};
