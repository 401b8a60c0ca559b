import { useMemo, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { containsCoordinate } from '../../geometry/bounds';
import type { Viewport } from '../../geometry/types';
import { getViewport, getVisibleBounds } from './camera';
import type { MapCamera, MapLayout } from './camera';

const ZOOM_STEP = 0.25;

const coversCamera = (
  viewport: Viewport,
  camera: MapCamera,
  layout: MapLayout,
): boolean => {
  const { west, south, east, north } = getVisibleBounds(camera, layout, 0);
  return (
    Math.abs(viewport.zoom - camera.zoom) < ZOOM_STEP &&
    containsCoordinate(viewport.bounds, { lat: south, lng: west }) &&
    containsCoordinate(viewport.bounds, { lat: north, lng: east })
  );
};

/** The region to draw. It changes only when the camera leaves its margin, not on every frame. */
export const useViewport = (
  cameraStore: StoreApi<MapCamera>,
  layout: MapLayout,
): Viewport => {
  const getSnapshot = useMemo(() => {
    let checkedCamera: MapCamera | undefined;
    let viewport: Viewport | undefined;
    return (): Viewport => {
      const camera = cameraStore.getState();
      if (
        !viewport ||
        (camera !== checkedCamera && !coversCamera(viewport, camera, layout))
      ) {
        viewport = getViewport(camera, layout);
      }
      checkedCamera = camera;
      return viewport;
    };
  }, [cameraStore, layout]);
  return useSyncExternalStore(cameraStore.subscribe, getSnapshot);
};
