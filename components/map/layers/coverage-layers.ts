import type { EventDetail, LandDetail } from '../../../models/read-models';
import type { FootprintScope } from '../../../services/footprint/types';
import type { Theme } from '../../../stylesheets/theme';
import type { MapLayer, PathPass } from './map-layer';

// Each function returns no layer if there is nothing to draw.

const PATH_WIDTH_DP = 2;

type SharedField = 'id' | 'footprintGeoJson' | 'passCount';
type LayerEvent = Pick<EventDetail, SharedField | 'swathM'>;
type LayerLand = Pick<LandDetail, SharedField | 'minSwathM'>;
type LayerColors = Pick<Theme, 'footprintFill' | 'otherEventsFill' | 'mapPath'>;

const getFootprintLayers = (
  scope: FootprintScope,
  outlineGeoJson: string | null,
  swathM: number | null,
  fillColor: string,
): MapLayer[] => {
  const key = scope.type === 'other-events' ? 'other-events' : 'footprint';
  const style = { fillColor };
  return swathM === null
    ? []
    : [{ key, type: 'footprint', scope, outlineGeoJson, swathM, style }];
};

export const getEventLayers = (
  event: LayerEvent,
  theme: LayerColors,
): MapLayer[] =>
  getFootprintLayers(
    { type: 'event', eventId: event.id },
    event.footprintGeoJson,
    event.swathM,
    theme.footprintFill,
  );

export const getLandLayers = (
  land: LayerLand,
  theme: LayerColors,
): MapLayer[] =>
  getFootprintLayers(
    { type: 'land', landId: land.id },
    land.footprintGeoJson,
    land.minSwathM,
    theme.footprintFill,
  );

export const getOtherEventLayers = (
  land: LayerLand,
  event: LayerEvent,
  theme: LayerColors,
): MapLayer[] =>
  land.passCount <= event.passCount
    ? []
    : getFootprintLayers(
        { type: 'other-events', landId: land.id, eventId: event.id },
        // The land's outline includes the event's own ground.
        event.footprintGeoJson === null ? land.footprintGeoJson : null,
        land.minSwathM,
        theme.otherEventsFill,
      );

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
