import type { Pass } from '../../../models';
import type { EventDetail, LandDetail } from '../../../models/read-models';
import type { Theme } from '../../../stylesheets/theme';
import type { MapLayer } from './map-layer';

// Each function returns no layer if there is nothing to draw.

const PATH_WIDTH_DP = 2;

export const getEventLayers = (
  event: EventDetail,
  theme: Theme,
): MapLayer[] => [
  {
    key: 'footprint',
    type: 'footprint',
    scope: { type: 'event', eventId: event.id },
    outlineGeoJson: event.footprintGeoJson,
    swathM: event.swathM,
    style: { fillColor: theme.footprintFill },
  },
];

export const getLandLayers = (land: LandDetail, theme: Theme): MapLayer[] =>
  land.minSwathM === null
    ? []
    : [
        {
          key: 'footprint',
          type: 'footprint',
          scope: { type: 'land', landId: land.id },
          outlineGeoJson: land.footprintGeoJson,
          swathM: land.minSwathM,
          style: { fillColor: theme.footprintFill },
        },
      ];

export const getOtherEventLayers = (
  land: LandDetail,
  event: EventDetail,
  theme: Theme,
): MapLayer[] =>
  land.minSwathM === null || land.passCount <= event.passCount
    ? []
    : [
        {
          key: 'other-events',
          type: 'footprint',
          scope: { type: 'other-events', landId: land.id, eventId: event.id },
          outlineGeoJson: land.footprintGeoJson,
          swathM: land.minSwathM,
          style: { fillColor: theme.otherEventsFill },
        },
      ];

export const getPathLayers = (
  pass: Pass | undefined,
  theme: Theme,
): MapLayer[] =>
  pass === undefined
    ? []
    : [
        {
          key: 'path',
          type: 'path',
          pass: { id: pass.id, eventId: pass.eventId, trim: pass.trim },
          style: { strokeColor: theme.mapPath, strokeWidthDp: PATH_WIDTH_DP },
        },
      ];
