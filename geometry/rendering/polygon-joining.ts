import type { Coordinate } from '../../models';
import { normalizeLongitude, unwrapLongitude } from '../bounds';
import { mapInSteps } from '../computation';
import { mapRings } from '../rings';
import type { Computation, RenderPolygon } from '../types';

/** A corridor of zero width that runs due west from the first point of `outer` to `lng`. */
type Connector = {
  /** A closed outer ring that starts at its westernmost point. */
  outer: Coordinate[];
  lng: number;
  /** The ring whose edge from `edgeIndex` the corridor ends on; null if it meets none. */
  host: Coordinate[] | null;
  edgeIndex: number;
};

const closeAtWesternmost = (ring: Coordinate[]): Coordinate[] => {
  let startIndex = 0;
  for (let index = 1; index < ring.length; index++) {
    startIndex = ring[index].lng < ring[startIndex].lng ? index : startIndex;
  }
  return ring.slice(startIndex).concat(ring.slice(0, startIndex + 1));
};

/** Shortens each connector that crosses `ring`. `connectors` are in ascending latitude. */
const intersectConnectors = (
  ring: Coordinate[],
  connectors: Connector[],
): void => {
  let index = 0;
  for (let edgeIndex = 0; edgeIndex < ring.length - 1; edgeIndex++) {
    const start = ring[edgeIndex];
    const end = ring[edgeIndex + 1];
    while (index > 0 && connectors[index - 1].outer[0].lat >= start.lat) {
      index--;
    }
    // Only a northward edge has uncovered ground to its east.
    for (
      ;
      index < connectors.length && connectors[index].outer[0].lat < end.lat;
      index++
    ) {
      const connector = connectors[index];
      const origin = connector.outer[0];
      // A host starts further west than its guest, which rules out cycles.
      if (origin.lat >= start.lat && ring[0].lng < origin.lng) {
        const fraction = (origin.lat - start.lat) / (end.lat - start.lat);
        const lng = normalizeLongitude(
          start.lng + fraction * unwrapLongitude(end.lng - start.lng, 0),
        );
        if (lng <= origin.lng && lng >= connector.lng) {
          connector.lng = lng;
          connector.host = ring;
          connector.edgeIndex = edgeIndex;
        }
      }
    }
  }
};

/**
 * One polygon that fills exactly the same ground as `polygons`, whose outer rings are
 * counterclockwise. Each is spliced into the nearest ring to its west, or else into a meridian west
 * of them all, so that no corridor crosses a ring. The result must not be stroked.
 */
export function* joinPolygons(
  polygons: RenderPolygon[],
): Computation<RenderPolygon> {
  const outers = yield* mapRings(
    polygons.map(({ outer }) => outer),
    closeAtWesternmost,
  );
  const holes = yield* mapRings(
    polygons.flatMap(polygon => polygon.holes),
    closeAtWesternmost,
  );
  const westLng = Math.min(...outers.map(outer => outer[0].lng));
  const connectors = outers
    .sort((first, second) => first[0].lat - second[0].lat)
    .map((outer): Connector => ({
      outer,
      lng: westLng,
      host: null,
      edgeIndex: 0,
    }));
  yield* mapInSteps(
    outers.concat(holes),
    ring => ring.length + connectors.length / 16,
    ring => intersectConnectors(ring, connectors),
  );
  const connectorsByHost = new Map<Coordinate[] | null, Connector[]>();
  connectors.forEach(connector => {
    const siblings = connectorsByHost.get(connector.host) ?? [];
    siblings.push(connector);
    connectorsByHost.set(connector.host, siblings);
  });

  const appendGuest = (path: Coordinate[], { outer, lng }: Connector): void => {
    const junction = { lat: outer[0].lat, lng };
    const corridor = lng === outer[0].lng ? [] : [junction];
    path.push(...corridor);
    appendRing(path, outer);
    path.push(...corridor);
  };

  const appendRing = (path: Coordinate[], ring: Coordinate[]): Coordinate[] => {
    const guests = (connectorsByHost.get(ring) ?? []).sort(
      (first, second) =>
        first.edgeIndex - second.edgeIndex ||
        first.outer[0].lat - second.outer[0].lat,
    );
    for (let index = 0, guestIndex = 0; index < ring.length; index++) {
      path.push(ring[index]);
      while (
        guestIndex < guests.length &&
        guests[guestIndex].edgeIndex === index
      ) {
        appendGuest(path, guests[guestIndex++]);
      }
    }
    return path;
  };

  const outer: Coordinate[] = [];
  connectorsByHost
    .get(null)
    ?.reverse()
    .forEach(connector => appendGuest(outer, connector));
  return {
    outer,
    holes: yield* mapRings(holes, hole => appendRing([], hole).slice(0, -1)),
  };
}
