import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { panCamera, zoomCamera } from '../../components/map/camera';
import { GridMap } from '../../components/map/grid/GridMap';

/** A provider that renders overlays on the plain grid. `map` describes and drives the visible one. */
export const createFakeMap = () => {
  const map = {
    becomesReady: true,
    props: null,
    camera: null,
    dragBy: null,
    pinchBy: null,
  };

  const FakeMap = ({ ref, onReady, ...props }) => {
    const gridRef = useRef(null);
    const cameraRef = useRef(props.initialCamera);
    const { onCameraChange } = props;
    useImperativeHandle(ref, () => gridRef.current, []);
    useEffect(() => {
      if (map.becomesReady) {
        onReady();
      }
    }, [onReady]);
    const handleCameraChange = useCallback(
      camera => {
        cameraRef.current = camera;
        map.camera = camera;
        onCameraChange(camera);
      },
      [onCameraChange],
    );
    const runGesture = (camera, isPinch = false) => {
      props.onGestureStart();
      gridRef.current.moveCamera(camera, false);
      props.onGestureEnd(isPinch);
    };
    Object.assign(map, {
      props: { ...props, onReady },
      camera: cameraRef.current,
      dragBy: offset =>
        runGesture(panCamera(cameraRef.current, offset, props.layout)),
      pinchBy: scale =>
        runGesture(
          zoomCamera(cameraRef.current, scale, { x: 50, y: 50 }, props.layout),
          true,
        ),
    });
    return (
      <GridMap {...props} ref={gridRef} onCameraChange={handleCameraChange} />
    );
  };

  return { map, FakeMap };
};
