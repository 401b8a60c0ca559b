import type { SearchEvent } from '../../models';
import type { FootprintScope } from '../../services/footprint/types';
import type { FootprintOverlay } from './map-view-props';

/** `events` are the events in `scope`; without any there is nothing to draw. */
export const createFootprintOverlay = (
  scope: FootprintScope,
  events: Pick<SearchEvent, 'swathM'>[],
  outlineGeoJson: string | null,
): FootprintOverlay | undefined =>
  events.length === 0
    ? undefined
    : {
        scope,
        outlineGeoJson,
        swathM: Math.min(...events.map(event => event.swathM)),
      };
