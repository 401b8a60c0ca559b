import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { usePlatformComponents } from '../app/app-context';
import type { CameraController } from './camera-controller';
import { GridMap } from './grid/GridMap';
import type { MapSurfaceHandle, MapSurfaceProps } from './map-surface';

const PROVIDER_READY_TIMEOUT_MS = 1500;

type Props = Omit<
  MapSurfaceProps,
  | 'ref'
  | 'initialCamera'
  | 'onReady'
  | 'onCameraChange'
  | 'onGestureStart'
  | 'onGestureEnd'
> & {
  controller: CameraController;
  onImageryChange: (hasImagery: boolean) => void;
};

/** The provider's map, covered by `GridMap` when it has no key or is late in becoming ready. */
export const MapSurfaces = ({
  controller,
  onImageryChange,
  ...props
}: Props): ReactElement => {
  const { ProviderMap } = usePlatformComponents();
  const [providerStatus, setProviderStatus] = useState<
    'loading' | 'ready' | 'unavailable'
  >(ProviderMap ? 'loading' : 'unavailable');
  const [providerHandle, setProviderHandle] = useState<MapSurfaceHandle | null>(
    null,
  );
  const [gridHandle, setGridHandle] = useState<MapSurfaceHandle | null>(null);
  const handleReady = useLatestCallback(() => setProviderStatus('ready'));

  useEffect(() => {
    if (providerStatus !== 'loading') {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setProviderStatus('unavailable'),
      PROVIDER_READY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [providerStatus]);

  const activeHandle = providerStatus === 'ready' ? providerHandle : gridHandle;
  useEffect(() => {
    controller.attachSurface(activeHandle);
    return () => controller.attachSurface(null);
  }, [activeHandle, controller]);
  useEffect(() => {
    if (providerStatus !== 'loading') {
      onImageryChange(providerStatus === 'ready');
    }
  }, [onImageryChange, providerStatus]);

  const surfaceProps = {
    ...props,
    initialCamera: controller.store.getState(),
    onCameraChange: controller.store.setState,
    onGestureStart: controller.startGesture,
    onGestureEnd: controller.endGesture,
  };
  return (
    <>
      {ProviderMap && (
        <ProviderMap
          {...surfaceProps}
          ref={setProviderHandle}
          onReady={handleReady}
        />
      )}
      {providerStatus === 'unavailable' && (
        <GridMap {...surfaceProps} ref={setGridHandle} />
      )}
    </>
  );
};
