import { maxBy } from 'es-toolkit/array';
import { inRange, sumBy } from 'es-toolkit/math';
import type { Bounds, Coordinate } from '../models';
import { getDistanceM } from '../models/track-distance';
import {
  getBoundsCenter,
  getBoundsGapM,
  getCoordinateBounds,
  getDiagonalM,
  getDistanceToBoundsM,
  getPointBounds,
  METERS_PER_DEGREE,
  unionBounds,
  unwrapLongitude,
} from './bounds';
import { TILE_SIZE, UNITS_PER_DEGREE } from './tile-grid';
import type { RenderPolygon, TileSummary } from './types';

/** Content within this distance forms one group, which is framed whole or not at all. */
const GROUP_GAP_M = 200;
/** Above this count the gap doubles, which bounds the cost of scattered content. */
const MAX_GROUP_COUNT = 32;
const POINT_WEIGHT_M2 = 5;
/** A group with this share of the weight is framed at any distance. */
const MIN_MAJOR_SHARE = 0.25;
/** A lighter group is framed within this many diagonals of the major groups. */
const MAX_MINOR_GAP_RATIO = 2;
/** Context may enlarge a frame to this diagonal, or by `MAX_CONTEXT_RATIO` if that is more. */
const MAX_CONTEXT_DIAGONAL_M = 250;
const MAX_CONTEXT_RATIO = 3;
const TILE_SIZE_DEG = TILE_SIZE / UNITS_PER_DEGREE;

export type FrameContent = {
  polygons?: Pick<RenderPolygon, 'outer'>[];
  tiles?: TileSummary[];
  points?: Coordinate[];
};

type Group = { bounds: Bounds; weightM2: number };

const getRingAreaM2 = (ring: Coordinate[]): number => {
  const [origin] = ring;
  const doubleArea = sumBy(ring, ({ lat, lng }, index) => {
    const next = ring[(index + 1) % ring.length];
    return (
      (unwrapLongitude(next.lng, lng) - lng) * (lat + next.lat - 2 * origin.lat)
    );
  });
  return (
    Math.abs(doubleArea / 2) *
    METERS_PER_DEGREE ** 2 *
    Math.cos((origin.lat * Math.PI) / 180)
  );
};

const groupContent = ({ polygons, tiles, points }: FrameContent): Group[] => {
  // The most recently extended group is first.
  let groups: Group[] = [];
  let gapM = GROUP_GAP_M;
  const addPart = (
    west: number,
    south: number,
    east: number,
    north: number,
    weightM2: number,
  ): void => {
    const recent: Bounds | undefined = groups[0]?.bounds;
    if (
      recent &&
      west >= recent.west &&
      east <= recent.east &&
      south >= recent.south &&
      north <= recent.north
    ) {
      groups[0].weightM2 += weightM2;
      return;
    }
    const merged = { bounds: { west, south, east, north }, weightM2 };
    const nextGroups = [merged];
    for (const group of groups) {
      if (getBoundsGapM(group.bounds, merged.bounds) > gapM) {
        nextGroups.push(group);
      } else {
        merged.bounds = unionBounds(group.bounds, merged.bounds);
        merged.weightM2 += group.weightM2;
      }
    }
    groups = nextGroups;
    gapM *= groups.length > MAX_GROUP_COUNT ? 2 : 1;
  };

  polygons?.forEach(({ outer }) => {
    const bounds = getCoordinateBounds(outer);
    if (bounds) {
      const { west, south, east, north } = bounds;
      addPart(west, south, east, north, getRingAreaM2(outer));
    }
  });
  tiles?.forEach(({ x, y, areaM2 }) => {
    const west = x * TILE_SIZE_DEG - 180;
    const south = y * TILE_SIZE_DEG - 90;
    addPart(west, south, west + TILE_SIZE_DEG, south + TILE_SIZE_DEG, areaM2);
  });
  points?.forEach(({ lat, lng }) =>
    addPart(lng, lat, lng, lat, POINT_WEIGHT_M2),
  );
  return groups;
};

const getGroupBounds = (groups: Group[]): Bounds =>
  groups.map(group => group.bounds).reduce(unionBounds);

/**
 * The bounds that a map or thumbnail shows: all of `content`, except small parts so distant that
 * they would shrink the rest to a dot. Null if `content` is empty.
 */
export const getFrameBounds = (content: FrameContent): Bounds | null => {
  const groups = groupContent(content);
  const heaviest = maxBy(groups, group => group.weightM2);
  if (!heaviest) {
    return null;
  }
  const minWeightM2 = Math.min(
    heaviest.weightM2,
    MIN_MAJOR_SHARE * sumBy(groups, group => group.weightM2),
  );
  const majorBounds = getGroupBounds(
    groups.filter(group => group.weightM2 >= minWeightM2),
  );
  const maxGapM = Math.max(
    GROUP_GAP_M,
    MAX_MINOR_GAP_RATIO * getDiagonalM(majorBounds),
  );
  return getGroupBounds(
    groups.filter(
      ({ bounds }) => getBoundsGapM(majorBounds, bounds) <= maxGapM,
    ),
  );
};

/** Extends `frame` to `context`, such as a boundary or the position, unless `frame` would become too small to read. */
export const extendFrame = (frame: Bounds, context: Bounds | null): Bounds => {
  const extended = context ? unionBounds(frame, context) : frame;
  return getDiagonalM(extended) <=
    Math.max(MAX_CONTEXT_DIAGONAL_M, MAX_CONTEXT_RATIO * getDiagonalM(frame))
    ? extended
    : frame;
};

/** A position beyond this distance from a frame does not affect it. */
const NEARBY_DISTANCE_M = 200;
/** An empty event on a longer land opens on the position alone. */
const MAX_OPENING_LAND_DIAGONAL_M = 1000;
/** Follow starts by itself within this distance of the frame's center, or this share of its diagonal. */
const AUTO_FOLLOW_DISTANCE_M = 35;
const AUTO_FOLLOW_SHARE = 0.15;

export type EventFrameInput = {
  /** The frame of the event's footprint and finds. */
  eventBounds: Bounds | null;
  boundaryBounds: Bounds | null;
  landBounds: Bounds | null;
  position: Coordinate | null;
};

/** The event's ground, else the land's, together with a position that is near. */
export const getEventFrame = ({
  eventBounds,
  boundaryBounds,
  landBounds,
  position,
}: EventFrameInput): Bounds | null => {
  const positionBounds = getPointBounds(position);
  const bounds = eventBounds
    ? extendFrame(eventBounds, boundaryBounds)
    : landBounds;
  if (
    !bounds ||
    !positionBounds ||
    getBoundsGapM(bounds, positionBounds) > NEARBY_DISTANCE_M
  ) {
    return bounds ?? positionBounds;
  }
  return (eventBounds ? extendFrame : unionBounds)(bounds, positionBounds);
};

/** Like `getEventFrame`, but an empty event opens on a user at a land that is a point or is very large. */
export const getOpeningFrame = (input: EventFrameInput): Bounds | null => {
  const { eventBounds, landBounds, position } = input;
  const isLandOmitted =
    !eventBounds &&
    landBounds &&
    position &&
    getDistanceToBoundsM(position, landBounds) <= NEARBY_DISTANCE_M &&
    !inRange(getDiagonalM(landBounds), 1, MAX_OPENING_LAND_DIAGONAL_M);
  return getEventFrame(isLandOmitted ? { ...input, landBounds: null } : input);
};

/** Whether a camera centered on `position` can show `frame` without making it much smaller. */
export const canFollowInFrame = (
  position: Coordinate,
  frame: Bounds,
): boolean =>
  getDistanceM(position, getBoundsCenter(frame)) <=
  Math.max(AUTO_FOLLOW_DISTANCE_M, AUTO_FOLLOW_SHARE * getDiagonalM(frame));
