import { useState } from 'react';
import { addDrawingMargin } from '../../geometry/boundary/corner-edits';
import { getCoordinateBounds } from '../../geometry/bounds';
import type { Bounds, Coordinate } from '../../models';
import type { LandDetail } from '../../models/read-models';
import { useNextPosition } from '../location/location-hooks';
import { useLandBounds } from '../map/content-bounds';

type EditorFrame = {
  bounds: Bounds | null;
  fitRequestCount: number;
  showPoints: (points: Coordinate[]) => void;
};

/** Frames `initialPoints`, else the land, else the user. An edit by finger never moves the map. */
export const useEditorFrame = (
  land: LandDetail,
  initialPoints: Coordinate[] = [],
): EditorFrame => {
  const [{ points, fitRequestCount }, setFrame] = useState({
    points: initialPoints,
    fitRequestCount: 0,
  });
  const showPoints = (nextPoints: Coordinate[]): void =>
    setFrame({ points: nextPoints, fitRequestCount: fitRequestCount + 1 });
  const landBounds = useLandBounds(land);
  const bounds = getCoordinateBounds(points) ?? landBounds;
  useNextPosition(bounds === null, position => showPoints([position]), {
    isWeakFixAccepted: true,
  });
  return {
    bounds: bounds && (land.boundary ? bounds : addDrawingMargin(bounds)),
    fitRequestCount,
    showPoints,
  };
};
