import type { Coordinate } from '../../../models';
import { getDistanceM } from '../../../models/track-distance';
import type { Theme } from '../../../stylesheets/theme';
import type { MapLayer } from '../layers/map-layer';

/** A find beyond this distance is not being walked to. */
const MAX_GUIDE_LENGTH_M = 2000;

/** The line from the position to the selected find, on a casing that keeps it visible on imagery. */
export const getGuideLayers = (
  position: Coordinate | null,
  find: Coordinate | null,
  theme: Theme,
): MapLayer[] =>
  position && find && getDistanceM(position, find) <= MAX_GUIDE_LENGTH_M
    ? [
        {
          key: 'guide-casing',
          style: { strokeColor: theme.mapLabel, strokeWidthDp: 4.5 },
        },
        {
          key: 'guide',
          style: { strokeColor: theme.accent, strokeWidthDp: 2 },
        },
      ].map(layer => ({ ...layer, type: 'shapes', lines: [[position, find]] }))
    : [];
