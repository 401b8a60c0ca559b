import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { Bounds, Coordinate } from '../../models';
import { FIELD_ZOOM, fitCamera, MAX_ZOOM } from './camera';
import type { MapCamera, MapLayout } from './camera';
import type { MapSurfaceHandle } from './map-surface';

const MIN_FOLLOW_ZOOM = 15;
const ZOOM_IN_STEP = 2;
const ZOOM_TOLERANCE = 0.02;

export type CameraController = {
  /** The camera that the surface last reported or was sent. */
  store: StoreApi<MapCamera>;
  attachSurface: (surface: MapSurfaceHandle | null) => void;
  resumeFitting: () => void;
  /** Has no effect once the user or Follow has moved the camera, until `resumeFitting`. */
  fitBounds: (bounds: Bounds | null, layout: MapLayout) => void;
  /** Null stops following. */
  setFollowTarget: (target: Coordinate | null) => void;
  setHeading: (headingDeg: number) => void;
  zoomInAt: (center: Coordinate) => void;
  startGesture: () => void;
  /** Returns true if the gesture was a drag, which ends following. A zoom resumes it. */
  endGesture: () => boolean;
};

/** Arbitrates between fitting, Follow, Compass and the user's gestures. */
export const createCameraController = (
  initialCamera: MapCamera,
): CameraController => {
  const store = createStore(() => initialCamera);
  let surface: MapSurfaceHandle | null = null;
  let followTarget: Coordinate | null = null;
  let headingDeg = 0;
  let isFitting = true;
  let gestureStartZoom: number | null = null;

  const jumpCamera = (changes: Partial<MapCamera>): void => {
    store.setState({ ...changes, headingDeg });
    surface?.moveCamera(store.getState(), false);
  };

  // Centre and heading go in one call, because a second animation cancels the first.
  const animateToTarget = (): void => {
    if (gestureStartZoom === null) {
      surface?.moveCamera(
        followTarget ? { center: followTarget, headingDeg } : { headingDeg },
        true,
      );
    }
  };

  return {
    store,
    attachSurface: nextSurface => {
      surface = nextSurface;
      gestureStartZoom = null;
      jumpCamera(followTarget ? { center: followTarget } : {});
    },
    resumeFitting: () => {
      isFitting = true;
    },
    fitBounds: (bounds, layout) => {
      if (isFitting) {
        jumpCamera(fitCamera(bounds, layout));
      }
    },
    setFollowTarget: target => {
      const isStarting = followTarget === null;
      followTarget = target;
      if (!target) {
        return;
      }
      isFitting = false;
      if (isStarting && store.getState().zoom < MIN_FOLLOW_ZOOM) {
        jumpCamera({ center: target, zoom: FIELD_ZOOM });
      } else {
        animateToTarget();
      }
    },
    setHeading: nextHeadingDeg => {
      if (nextHeadingDeg !== headingDeg) {
        headingDeg = nextHeadingDeg;
        animateToTarget();
      }
    },
    zoomInAt: center => {
      isFitting = false;
      jumpCamera({
        center,
        zoom: Math.min(MAX_ZOOM, store.getState().zoom + ZOOM_IN_STEP),
      });
    },
    startGesture: () => {
      isFitting = false;
      gestureStartZoom ??= store.getState().zoom;
    },
    endGesture: () => {
      const isDrag =
        gestureStartZoom !== null &&
        Math.abs(store.getState().zoom - gestureStartZoom) < ZOOM_TOLERANCE;
      gestureStartZoom = null;
      if (isDrag) {
        followTarget = null;
      } else if (followTarget) {
        animateToTarget();
      }
      return isDrag;
    },
  };
};
