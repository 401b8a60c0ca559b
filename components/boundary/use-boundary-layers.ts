import { useEffect, useMemo, useRef, useState } from 'react';
import type { RenderPolygon } from '../../geometry/types';
import type { Coordinate, Land } from '../../models';
import { getPassesSince } from '../../models/pass-order';
import type { EventWithPasses } from '../../models/read-models';
import type { RegionScope, RegionWatch } from '../../services/boundary/types';
import { useTheme } from '../../stylesheets/theme';
import type { Theme } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { useIsVisible } from '../app/live-state';
import { useStableValue } from '../generic/use-stable-value';
import type { MapLayer } from '../map/layers/map-layer';

const NO_REGIONS: RenderPolygon[] = [];

/** A line on a casing of the opposite lightness, which keeps it visible on any imagery. */
export const getBoundaryLineLayers = (
  corners: Coordinate[],
  theme: Theme,
): MapLayer[] => {
  const lines = [[...corners, corners[0]]];
  return corners.length < 2
    ? []
    : [
        {
          key: 'boundary-casing',
          type: 'shapes',
          lines,
          style: { strokeColor: theme.mapLabel, strokeWidthDp: 4.5 },
        },
        {
          key: 'boundary',
          type: 'shapes',
          lines,
          style: { strokeColor: theme.boundaryStroke, strokeWidthDp: 2 },
        },
      ];
};

/** The pass is retained after Stop, so that its ground does not vanish until the land has stored it. */
const useOpenPass = (
  { coveredSince }: Land,
  event: EventWithPasses | undefined,
): RegionScope['openPass'] => {
  const openPassId = event?.passes.find(pass => pass.endedAt === null)?.id;
  const [passId, setPassId] = useState(openPassId);
  if (openPassId !== undefined && openPassId !== passId) {
    setPassId(openPassId);
  }
  if (!event) {
    return undefined;
  }
  const passes = coveredSince
    ? getPassesSince(event, coveredSince)
    : event.passes;
  const pass = passes.find(({ id, trim }) => id === passId && trim === null);
  return pass && { id: pass.id, eventId: event.id, swathM: event.swathM };
};

const useUncoveredRegions = (
  regionScope: RegionScope | null,
): RenderPolygon[] => {
  const { boundaries } = useServices();
  const isVisible = useIsVisible();
  const scope = useStableValue(regionScope);
  const watchRef = useRef<RegionWatch | null>(null);
  const [result, setResult] = useState({ scope, regions: NO_REGIONS });
  useEffect(() => {
    watchRef.current =
      scope &&
      boundaries.watchRegions(scope, regions => setResult({ scope, regions }));
    return watchRef.current?.unsubscribe;
  }, [boundaries, scope]);
  useEffect(() => watchRef.current?.setIsActive(isVisible), [isVisible, scope]);
  return result.scope?.boundary === scope?.boundary
    ? result.regions
    : NO_REGIONS;
};

type Options = {
  /** The regions shrink as this event's open pass grows. */
  event?: EventWithPasses;
  isUncoveredShown?: boolean;
};

/** The land's uncovered regions and its boundary, from the bottom up. None without a boundary. */
export const useBoundaryLayers = (
  land: Land,
  { event, isUncoveredShown = true }: Options = {},
): MapLayer[] => {
  const theme = useTheme();
  const boundary = useStableValue(land.boundary);
  const openPass = useOpenPass(land, event);
  const regions = useUncoveredRegions(
    boundary && isUncoveredShown
      ? { landId: land.id, boundary, openPass }
      : null,
  );
  const lineLayers = useMemo(
    () => getBoundaryLineLayers(boundary ?? [], theme),
    [boundary, theme],
  );
  return regions.length === 0
    ? lineLayers
    : [
        {
          key: 'uncovered',
          type: 'shapes',
          polygons: regions,
          style: {
            fillColor: theme.uncoveredFill,
            strokeColor: theme.uncoveredStroke,
            strokeWidthDp: 1,
          },
        },
        ...lineLayers,
      ];
};
