import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Viewport } from '../../../geometry/types';
import { logError } from '../../../services/errors';
import { useServices } from '../../app/app-context';
import { createMapDrawing, toDrawnLayers } from './map-drawing';
import type { DrawnLayer, MapLayer } from './map-layer';

const waitForFrame = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => resolve()));

/** Returns one `DrawnLayer` per layer, in order. A null `viewport` suspends all work. */
export const useDrawnLayers = (
  layers: MapLayer[],
  viewport: Viewport | null,
  onError: () => void,
): DrawnLayer[] => {
  const services = useServices();
  const handleError = useLatestCallback((error: unknown): void => {
    logError('draw a map layer', error);
    onError();
  });
  const drawing = useMemo(
    () => createMapDrawing({ services, onError: handleError, waitForFrame }),
    [handleError, services],
  );
  // Layout effects put the outlines in the map's first frame.
  useLayoutEffect(() => drawing.dispose, [drawing]);
  useLayoutEffect(() => drawing.setLayers(layers), [drawing, layers]);
  useLayoutEffect(() => drawing.setViewport(viewport), [drawing, viewport]);
  const shapes = useSyncExternalStore(drawing.subscribe, drawing.getShapes);
  return useMemo(() => toDrawnLayers(layers, shapes), [layers, shapes]);
};
