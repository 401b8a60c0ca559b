import { sum } from 'es-toolkit/math';
import { getRenderCost, listShapes } from '../../../geometry/rendering/shapes';
import type {
  LayerShapes,
  RenderCost,
} from '../../../geometry/rendering/shapes';

/** For all the layers of one map together. */
export const MAP_BUDGET: RenderCost = {
  overlayCount: 500,
  vertexCount: 100_000,
};
/** A layer with less of the budget has too little to give up. */
const MIN_REDUCIBLE_SHARE = 0.2;

/** The indexes of the layers that are worth reducing, costliest first. Empty if `layers` fit the budget. */
export const findCostlyLayers = (
  layers: LayerShapes[],
  measure: keyof RenderCost,
): number[] => {
  const costs = layers.map(
    layer => getRenderCost(listShapes([layer]))[measure],
  );
  return sum(costs) <= MAP_BUDGET[measure]
    ? []
    : Array.from(costs.keys())
        .filter(
          index => costs[index] >= MIN_REDUCIBLE_SHARE * MAP_BUDGET[measure],
        )
        .sort((first, second) => costs[second] - costs[first]);
};
