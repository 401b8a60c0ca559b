import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { getPointBounds } from '../../geometry/bounds';
import type { Bounds, Coordinate } from '../../models';
import { FIELD_ZOOM, MAX_ZOOM } from './camera';
import type { MapCamera } from './camera';
import { fitCamera, isCoordinateClear } from './camera-fit';
import type { FitArea } from './camera-fit';
import type { MapSurfaceHandle } from './map-surface';
import type { FollowMode } from './map-view-props';

/** Below this zoom a swath is too thin to steer by, so Follow starts at `FIELD_ZOOM`. */
const MIN_FOLLOW_ZOOM = 18;
/** Follow zooms out this far, about a kilometer, to keep the selection in view. */
const MIN_SELECTION_ZOOM = 14;
const SELECTION_ZOOM_MARGIN = 0.25;
const ZOOM_TOLERANCE = 0.02;

export type CameraInput = FitArea & {
  bounds: Bounds | null;
  fitRequestCount: number;
  followMode: FollowMode;
  position: Coordinate | null;
  /** Kept in view until the next gesture or fit request. */
  selection: Coordinate | null;
};

export type CameraController = {
  /** The camera that the surface last reported or was sent. */
  store: StoreApi<MapCamera>;
  /** Null between gestures. */
  gestureStore: StoreApi<{ startZoom: number } | null>;
  attachSurface: (surface: MapSurfaceHandle | null) => void;
  setInput: (input: CameraInput) => void;
  setHeading: (headingDeg: number) => void;
  moveTo: (center: Coordinate, zoomChange?: number) => void;
  /** Leaves the camera where it is when the bounds, the layout or the controls change. */
  stopFitting: () => void;
  startGesture: () => void;
  /** A drag ends Follow. A zoom, or a pinch at the zoom limit, resumes it. */
  endGesture: (isPinch: boolean) => void;
};

const getFollowTarget = ({
  followMode,
  position,
}: CameraInput): Coordinate | null => (followMode === 'off' ? null : position);

const getActiveFollowMode = ({
  followMode,
  position,
}: CameraInput): FollowMode => (position ? followMode : 'off');

/** Arbitrates between fitting, Follow, the selection, Compass and the user's gestures. */
export const createCameraController = (
  initialInput: CameraInput,
  onFollowEnd: () => void,
): CameraController => {
  const store = createStore(() => fitCamera(initialInput.bounds, initialInput));
  const gestureStore: CameraController['gestureStore'] = createStore(
    () => null,
  );
  let input: CameraInput = {
    ...initialInput,
    followMode: 'off',
    selection: null,
  };
  let surface: MapSurfaceHandle | null = null;
  let headingDeg = 0;
  let isFitting = true;
  let isShowingSelection = false;

  const jumpCamera = (changes: Partial<MapCamera>): void => {
    store.setState({ ...changes, headingDeg });
    surface?.moveCamera(store.getState(), false);
  };

  // Center and heading go in one call, because a second animation cancels the first.
  const animateToTarget = (): void => {
    const center = getFollowTarget(input);
    const changes = center ? { center, headingDeg } : { headingDeg };
    if (!surface) {
      store.setState(changes);
    } else if (!gestureStore.getState()) {
      surface.moveCamera(changes, true);
    }
  };

  const endFollow = (): void => {
    input = { ...input, followMode: 'off' };
    onFollowEnd();
  };

  const stopFitting = (): void => {
    isFitting = false;
    isShowingSelection = false;
  };

  const showSelection = (
    camera: MapCamera,
    isNewSelection: boolean,
  ): MapCamera => {
    const { selection } = input;
    if (!selection || isCoordinateClear(selection, camera, input)) {
      return camera;
    }
    if (getFollowTarget(input)) {
      const { zoom } = fitCamera(
        getPointBounds(selection),
        input,
        headingDeg,
        camera.center,
      );
      if (zoom >= MIN_SELECTION_ZOOM) {
        return {
          ...camera,
          zoom: Math.min(zoom - SELECTION_ZOOM_MARGIN, camera.zoom),
        };
      }
      if (!isNewSelection) {
        return camera;
      }
      endFollow();
    }
    return { ...camera, center: selection };
  };

  const setInput = (nextInput: CameraInput): void => {
    const previousInput = input;
    input = nextInput;
    const hasChanged = (key: keyof CameraInput): boolean =>
      !isEqual(previousInput[key], nextInput[key]);
    const followMode = getActiveFollowMode(input);
    const isNewFollowMode = followMode !== getActiveFollowMode(previousInput);
    const isFollowStart = isNewFollowMode && followMode === 'on';
    if (hasChanged('fitRequestCount')) {
      isFitting = followMode !== 'on';
      isShowingSelection = false;
    } else if (isNewFollowMode && followMode !== 'fitted') {
      isFitting = false;
    }
    isShowingSelection ||= isFollowStart || hasChanged('selection');

    const followTarget = getFollowTarget(input);
    const needsFraming =
      isNewFollowMode ||
      (
        ['layout', 'controlRects', 'fitRequestCount', 'selection'] as const
      ).some(hasChanged) ||
      (isFitting && hasChanged('bounds'));
    if (needsFraming && !gestureStore.getState()) {
      const { center, zoom } = store.getState();
      const camera = isFitting
        ? fitCamera(input.bounds, input, headingDeg, followTarget)
        : {
            center: followTarget ?? center,
            zoom: isFollowStart && zoom < MIN_FOLLOW_ZOOM ? FIELD_ZOOM : zoom,
            headingDeg,
          };
      jumpCamera(
        isShowingSelection
          ? showSelection(camera, hasChanged('selection'))
          : camera,
      );
    } else if (followTarget && hasChanged('position')) {
      animateToTarget();
    }
  };

  return {
    store,
    gestureStore,
    setInput,
    stopFitting,
    attachSurface: nextSurface => {
      surface = nextSurface;
      gestureStore.setState(null);
      jumpCamera({ center: getFollowTarget(input) ?? store.getState().center });
    },
    setHeading: nextHeadingDeg => {
      if (nextHeadingDeg !== headingDeg) {
        headingDeg = nextHeadingDeg;
        animateToTarget();
      }
    },
    moveTo: (center, zoomChange = 0) => {
      stopFitting();
      endFollow();
      jumpCamera({
        center,
        zoom: Math.min(MAX_ZOOM, store.getState().zoom + zoomChange),
      });
    },
    startGesture: () => {
      stopFitting();
      gestureStore.setState(
        gesture => gesture ?? { startZoom: store.getState().zoom },
      );
    },
    endGesture: isPinch => {
      const gesture = gestureStore.getState();
      const isDrag =
        !isPinch &&
        gesture !== null &&
        Math.abs(store.getState().zoom - gesture.startZoom) < ZOOM_TOLERANCE;
      gestureStore.setState(null);
      if (isDrag) {
        endFollow();
      }
      // Also applies a heading that changed during the gesture.
      if (
        getFollowTarget(input) ||
        store.getState().headingDeg !== headingDeg
      ) {
        animateToTarget();
      }
    },
  };
};
