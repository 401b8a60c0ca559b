import { shallow } from 'zustand/vanilla/shallow';
import type { Coordinate } from '../../models';
import { unwrapLongitude } from '../bounds';
import { mapInSteps, runComputation, yieldWithTimer } from '../computation';
import { createOverlayKey, createOverlayStore } from './overlay-store';
import { countVertices } from '../rings';
import { simplifyPath } from '../simplification';
import { getBoundingRect, getXScale, toGridPoint } from '../tile-grid';
import type { GridPoint, GridRect } from '../tile-grid';
import type { Computation, Viewport } from '../types';
import {
  getUnitsPerDp,
  getViewportRect,
  isRectVisible,
  snapRect,
} from './viewport';

export type PathLine = { key: string; coordinates: Coordinate[] };

export type PathLayer = {
  /** Synchronous and linear in `points`: deliver a stored pass in pages of at most 1,000. */
  appendPoints: (points: (Coordinate & { segment: number })[]) => void;
  /** Null suspends drawing until the next viewport. */
  setViewport: (viewport: Viewport | null) => void;
  /** The array and each line keep their identity until their content changes. */
  getLines: () => PathLine[];
  subscribe: (listener: () => void) => () => void;
};

/** Consecutive points of one segment. Neighboring pieces share a point. */
type Piece = {
  coordinates: Coordinate[];
  /** Null until the piece is first culled. */
  rect: GridRect | null;
  /** By the integer zoom for which the line was simplified. */
  lines: Map<number, PathLine>;
};

type PathSelection = GridRect & { zoom: number };

const PATH_BUDGET = { lineCount: 150, vertexCount: 6000 };
const TAIL_EDGE_COUNT = 32;
const PIECE_EDGE_COUNT = 256;
/** The latest pieces keep full detail when older ones are coarsened to fit the budget. */
const RECENT_PIECE_COUNT = 2;
const TOLERANCE_DP = 0.5;
const MARGIN_DP = 48;
const SNAP_DP = 128;

const projectCoordinates = (
  coordinates: Coordinate[],
): (GridPoint & { coordinate: Coordinate })[] =>
  coordinates.map(coordinate => {
    const { x, y } = toGridPoint(
      unwrapLongitude(coordinate.lng, coordinates[0].lng),
      coordinate.lat,
    );
    return { x, y, coordinate };
  });

const createPiece = (coordinates: Coordinate[]): Piece => ({
  coordinates,
  rect: null,
  lines: new Map(),
});

const selectPieces = (viewport: Viewport): PathSelection => {
  const zoom = Math.round(viewport.zoom);
  return {
    ...snapRect(
      getViewportRect(viewport, MARGIN_DP),
      SNAP_DP * getUnitsPerDp(zoom),
    ),
    zoom,
  };
};

const isPieceVisible = (piece: Piece, selection: PathSelection): boolean => {
  piece.rect ??= getBoundingRect(projectCoordinates(piece.coordinates));
  return isRectVisible(piece.rect, selection);
};

const getPieceLine = (piece: Piece, zoom: number): PathLine => {
  let line = piece.lines.get(zoom);
  if (!line) {
    const points = projectCoordinates(piece.coordinates);
    const tolerance =
      TOLERANCE_DP * getUnitsPerDp(zoom) * getXScale(points[0].y);
    line = {
      key: createOverlayKey('path'),
      coordinates: simplifyPath(points, () => tolerance).map(
        ({ coordinate }) => coordinate,
      ),
    };
    piece.lines.set(zoom, line);
  }
  return line;
};

const getPieceLines = (
  pieces: Piece[],
  zoom: number,
): Computation<PathLine[]> =>
  mapInSteps(
    pieces,
    piece => (piece.lines.has(zoom) ? 1 : piece.coordinates.length),
    piece => getPieceLine(piece, zoom),
  );

/** Leaves room for the tail. Above the line budget, the oldest visible pieces are omitted. */
function* drawPieces(
  pieces: Piece[],
  selection: PathSelection,
): Computation<PathLine[]> {
  const visibility = yield* mapInSteps(
    pieces,
    piece => (piece.rect ? 1 : piece.coordinates.length),
    piece => isPieceVisible(piece, selection),
  );
  const visiblePieces = pieces
    .filter((_, index) => visibility[index])
    .slice(1 - PATH_BUDGET.lineCount);
  const recentLines = yield* getPieceLines(
    visiblePieces.slice(-RECENT_PIECE_COUNT),
    selection.zoom,
  );
  for (let zoom = selection.zoom; ; zoom--) {
    const olderLines = yield* getPieceLines(
      visiblePieces.slice(0, -RECENT_PIECE_COUNT),
      zoom,
    );
    const lines = olderLines.concat(recentLines);
    if (
      countVertices(lines.map(line => line.coordinates)) + TAIL_EDGE_COUNT <
      PATH_BUDGET.vertexCount
    ) {
      return lines;
    }
  }
}

/** A pass as sealed pieces and a short tail, so that a fix replaces only the tail. */
export const createPathLayer = (
  yieldToEventLoop: () => Promise<void> = yieldWithTimer,
): PathLayer => {
  const store = createOverlayStore<PathLine>([]);
  const sealedPieces: Piece[] = [];
  let sealedLines: PathLine[] | null = null;
  let tail = createPiece([]);
  let tailSegment: number | null = null;
  let selection: PathSelection | null = null;
  let activeRefresh: Computation<void> | null = null;

  function* refreshLines(target: PathSelection): Computation<void> {
    sealedLines ??= yield* drawPieces(sealedPieces, target);
    // A listener may request a refresh, and a running generator cannot be cancelled.
    activeRefresh = null;
    store.publishOverlays(
      tail.coordinates.length > 1 && isPieceVisible(tail, target)
        ? sealedLines.concat(getPieceLine(tail, target.zoom))
        : sealedLines,
    );
  }

  const requestRefresh = (): void => {
    activeRefresh?.return();
    activeRefresh = selection && refreshLines(selection);
    if (activeRefresh) {
      runComputation(activeRefresh, yieldToEventLoop);
    }
  };

  const sealCoordinates = (coordinates: Coordinate[]): void => {
    if (coordinates.length < 2) {
      return;
    }
    const previous = sealedPieces[sealedPieces.length - 1]?.coordinates ?? [];
    if (
      previous[previous.length - 1] === coordinates[0] &&
      previous.length <= PIECE_EDGE_COUNT
    ) {
      sealedPieces[sealedPieces.length - 1] = createPiece(
        previous.concat(coordinates.slice(1)),
      );
    } else {
      sealedPieces.push(createPiece(coordinates));
    }
    sealedLines = null;
  };

  return {
    appendPoints: points => {
      if (points.length === 0) {
        return;
      }
      let coordinates = tail.coordinates.slice();
      points.forEach(({ lat, lng, segment }) => {
        if (segment !== tailSegment || coordinates.length > TAIL_EDGE_COUNT) {
          sealCoordinates(coordinates);
          coordinates = segment === tailSegment ? coordinates.slice(-1) : [];
          tailSegment = segment;
        }
        coordinates.push({ lat, lng });
      });
      tail = createPiece(coordinates);
      requestRefresh();
    },
    setViewport: viewport => {
      const nextSelection = viewport && selectPieces(viewport);
      if (!shallow(selection, nextSelection)) {
        selection = nextSelection;
        sealedLines = null;
        requestRefresh();
      }
    },
    getLines: store.getOverlays,
    subscribe: store.subscribe,
  };
};
