import { difference } from 'es-toolkit/array';
import { FRAME_QUOTA, getRenderCost } from '../../../geometry/rendering/shapes';
import type {
  LayerShapes,
  RenderChunk,
  RenderCost,
  Shape,
} from '../../../geometry/rendering/shapes';
import { isRectVisible } from '../../../geometry/rendering/viewport';

/** More than this takes too long to mount in one frame, even to avoid a flicker. */
const MAX_EXCHANGED_VERTEX_COUNT = 6000;

const hasCell = (shape: Shape): shape is Required<RenderChunk> =>
  'cell' in shape && shape.cell !== undefined;

const sharesGround = (first: Shape, second: Shape): boolean =>
  hasCell(first) && hasCell(second) && isRectVisible(first.cell, second.cell);

/** `current`, plus the `loaded` chunks of ground on which it draws nothing. */
export const addLoadedChunks = (
  current: LayerShapes,
  loaded: RenderChunk[],
): LayerShapes => {
  const added = difference(loaded, current.chunks).filter(chunk =>
    current.chunks.every(other => other.cell && !sharesGround(chunk, other)),
  );
  return added.length === 0
    ? current
    : { ...current, chunks: current.chunks.concat(added) };
};

type MountFrame = {
  /** Moves `mounted` toward `target` as far as the quota allows. Retains identity and order. */
  advanceShapes: <Item extends Shape>(
    mounted: Item[],
    target: Item[],
  ) => Item[];
  /** Whether the quota has deferred a shape to the next frame. */
  isFull: () => boolean;
};

/**
 * Chunks of the same ground are exchanged in one frame, so that it is not drawn twice.
 * An obsolete shape stays until everything that may replace it is mounted.
 */
export const createMountFrame = (): MountFrame => {
  const used: RenderCost = { overlayCount: 0, vertexCount: 0 };
  let isFull = false;

  const reserveQuota = (shapes: Shape[]): boolean => {
    const cost = getRenderCost(shapes);
    const isFirst = used.overlayCount === 0;
    used.overlayCount += cost.overlayCount;
    used.vertexCount += cost.vertexCount;
    isFull =
      !isFirst &&
      (used.overlayCount > FRAME_QUOTA.overlayCount ||
        used.vertexCount > FRAME_QUOTA.vertexCount);
    return !isFull;
  };

  const advanceShapes = <Item extends Shape>(
    mounted: Item[],
    target: Item[],
  ): Item[] => {
    let pending = difference(target, mounted);
    const obsolete = difference(mounted, target);
    const added: Item[] = [];
    while (pending.length > 0) {
      const [next] = pending;
      const replaced = obsolete.find(shape => sharesGround(shape, next));
      const replacements = replaced
        ? pending.filter(shape => sharesGround(shape, replaced))
        : [next];
      const group =
        getRenderCost(replacements).vertexCount <= MAX_EXCHANGED_VERTEX_COUNT
          ? replacements
          : [next];
      if (!reserveQuota(group)) {
        break;
      }
      added.push(...group);
      pending =
        group.length > 1 ? difference(pending, group) : pending.slice(1);
    }
    const removed = obsolete.filter(
      shape =>
        !pending.some(
          other =>
            !hasCell(shape) || !hasCell(other) || sharesGround(shape, other),
        ),
    );
    return added.length + removed.length === 0
      ? mounted
      : difference(mounted, removed).concat(added);
  };

  return { advanceShapes, isFull: () => isFull };
};
