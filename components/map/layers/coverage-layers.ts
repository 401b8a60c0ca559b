import type { EventDetail, LandDetail } from '../../../models/read-models';
import type { Theme } from '../../../stylesheets/theme';
import type { MapLayer, PathPass } from './map-layer';

// Each function returns no layer if there is nothing to draw.

const PATH_WIDTH_DP = 2;

type SharedField = 'id' | 'footprintGeoJson' | 'passCount';
type LayerEvent = Pick<EventDetail, SharedField | 'swathM'>;
type LayerLand = Pick<LandDetail, SharedField | 'minSwathM'>;
type LayerColors = Pick<Theme, 'footprintFill' | 'otherEventsFill' | 'mapPath'>;

export const getEventLayers = (
  event: LayerEvent,
  theme: LayerColors,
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

export const getLandLayers = (
  land: LayerLand,
  theme: LayerColors,
): MapLayer[] =>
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
  land: LayerLand,
  event: LayerEvent,
  theme: LayerColors,
): MapLayer[] =>
  land.minSwathM === null || land.passCount <= event.passCount
    ? []
    : [
        {
          key: 'other-events',
          type: 'footprint',
          scope: { type: 'other-events', landId: land.id, eventId: event.id },
          // The land's outline includes the event's own ground.
          outlineGeoJson:
            event.footprintGeoJson === null ? land.footprintGeoJson : null,
          swathM: land.minSwathM,
          style: { fillColor: theme.otherEventsFill },
        },
      ];

export const getPathLayers = (
  pass: PathPass | undefined,
  theme: LayerColors,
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
