import { throttle } from 'es-toolkit/function';
import { useEffect, useLayoutEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../app/app-context';
import { useIsVisible } from '../app/live-state';
import { CAMERA_ANIMATION_MS } from './camera';
import { createCameraController } from './camera-controller';
import type { CameraController, CameraInput } from './camera-controller';

/** One controller for the life of a map, so the camera outlives the surfaces. */
export const useCameraController = (
  input: CameraInput,
  isCompassOn: boolean,
  onFollowEnd?: () => void,
): CameraController => {
  const { location } = useServices();
  const isVisible = useIsVisible();
  const handleFollowEnd = useLatestCallback(() => onFollowEnd?.());
  const [controller] = useState(() =>
    createCameraController(input, handleFollowEnd),
  );
  useLayoutEffect(() => controller.setInput(input));

  useEffect(() => {
    if (!isCompassOn) {
      controller.setHeading(0);
    }
    if (!isCompassOn || !isVisible) {
      return undefined;
    }
    // At the sensor's rate, each animation would cancel the previous one.
    const setHeading = throttle(controller.setHeading, CAMERA_ANIMATION_MS);
    const unsubscribe = location.watchHeading(setHeading);
    return () => {
      unsubscribe();
      setHeading.cancel();
    };
  }, [controller, isCompassOn, isVisible, location]);
  return controller;
};
