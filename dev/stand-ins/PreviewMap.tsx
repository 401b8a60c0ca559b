import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../components/app/app-context';
import { toScreenPoint, zoomCamera } from '../../components/map/camera';
import type { MapCamera } from '../../components/map/camera';
import { GridMap } from '../../components/map/grid/GridMap';
import type {
  MapSurfaceHandle,
  MapSurfaceProps,
} from '../../components/map/map-surface';
import { createEmitter } from '../../services/concurrency/emitter';
import { useTheme } from '../../stylesheets/theme';
import { controlStore } from './controls';
import { GeneratedImagery } from './GeneratedImagery';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

/** Emits a scale factor for the visible map. */
export const zoomRequests = createEmitter<number>();

/** Stands in for the provider's map: `GridMap` over generated imagery, with the wheel as the pinch. */
export const PreviewMap = ({
  ref,
  onReady,
  ...props
}: MapSurfaceProps): ReactElement | null => {
  const theme = useTheme();
  const isOnline = useStore(
    useServices().deviceStore,
    device => device.isOnline,
  );
  const isReady = useRef(
    controlStore.getState().mapProvider === 'ready',
  ).current;
  const gridRef = useRef<MapSurfaceHandle>(null);
  const cameraRef = useRef(props.initialCamera);
  useImperativeHandle(
    ref,
    () => ({ moveCamera: (...args) => gridRef.current?.moveCamera(...args) }),
    [],
  );

  const handleCameraChange = useLatestCallback((camera: MapCamera) => {
    cameraRef.current = camera;
    props.onCameraChange(camera);
  });
  const zoomMap = (scale: number): void => {
    const camera = cameraRef.current;
    const focus = toScreenPoint(camera.center, camera, props.layout);
    props.onGestureStart();
    gridRef.current?.moveCamera(
      zoomCamera(camera, scale, focus, props.layout),
      false,
    );
    props.onGestureEnd(true);
  };
  const handleZoomRequest = useEffectEvent(zoomMap);
  useEffect(
    () => zoomRequests.subscribe(scale => handleZoomRequest(scale)),
    [],
  );
  useEffect(() => {
    if (isReady) {
      onReady();
    }
  }, [isReady, onReady]);

  const labelStyle: CSSProperties = {
    position: 'absolute',
    left: 8,
    bottom: props.layout.padding.bottom + 8,
    padding: '2px 6px',
    borderRadius: 6,
    color: theme.text,
    background: theme.mapLabel,
    fontSize: 11,
    pointerEvents: 'none',
  };
  return isReady ? (
    <div
      style={FILL_STYLE}
      onWheel={({ deltaY }) =>
        zoomMap(
          2 **
            (Math.sign(-deltaY) *
              Math.max(0.05, Math.abs(deltaY) / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
        )
      }
    >
      <GridMap
        {...props}
        ref={gridRef}
        onCameraChange={handleCameraChange}
        renderBackground={camera =>
          isOnline && (
            <GeneratedImagery camera={camera} mapStyle={props.mapStyle} />
          )
        }
      />
      <span style={labelStyle}>Preview map</span>
    </div>
  ) : null;
};
