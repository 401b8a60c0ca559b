import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  createComputationRunner,
  yieldWithTimer,
} from '../../../geometry/computation';
import type { Viewport } from '../../../geometry/types';
import { findCostlyLayers } from './budget';
import { createJobScheduler } from './job-scheduler';
import { addLoadedChunks, createMountFrame } from './mounting';
import { NO_SHAPES } from '../../../geometry/rendering/shapes';
import type {
  LayerShapes,
  LayerSource,
  RenderCost,
} from '../../../geometry/rendering/shapes';
import {
  isRectVisible,
  toGridView,
} from '../../../geometry/rendering/viewport';
import type { GridView } from '../../../geometry/rendering/viewport';

export type MapRendererOptions = {
  /** The layer keeps its shapes, and is drawn again at the next change of viewport or content. */
  onError: (error: unknown) => void;
  yieldToEventLoop?: () => Promise<void>;
  waitForFrame?: () => Promise<void>;
};

export type MapRenderer = {
  /** By layer key. A layer is drawn again if its source is a new object. */
  setSources: (sources: Map<string, LayerSource>) => void;
  /** Null suspends all reads and drawing until the next viewport. */
  setViewport: (viewport: Viewport | null) => void;
  /** By layer key. Each object and array keeps its identity until its content changes. */
  getShapes: () => Record<string, LayerShapes>;
  subscribe: (listener: () => void) => () => void;
  waitUntilIdle: () => Promise<void>;
};

type Layer = {
  key: string;
  source: LayerSource;
  /** `source`, or its fallback. */
  activeSource: LayerSource;
  /** What will be mounted. */
  target: LayerShapes;
  /** The view in which the layer last had to give up vertices. */
  reducedView: GridView | null;
  requestDraw: () => void;
  unsubscribe?: () => void;
};

/** Unwinds a drawing whose result is no longer needed. */
class DrawCanceledError extends Error {}

const isSimilarView = (
  first: GridView | null,
  second: GridView,
  maxZoomDifference: number,
): boolean =>
  first !== null &&
  Math.abs(Math.log2(first.unitsPerDp / second.unitsPerDp)) <
    maxZoomDifference &&
  isRectVisible(first.rect, second.rect);

const isReducedIn = (layer: Layer, view: GridView): boolean =>
  isSimilarView(layer.reducedView, view, 0.5);

/** Draws the layers of one map within one budget, and publishes their shapes over several frames. */
export const createMapRenderer = ({
  onError,
  yieldToEventLoop = yieldWithTimer,
  waitForFrame = yieldToEventLoop,
}: MapRendererOptions): MapRenderer => {
  const store = createStore<Record<string, LayerShapes>>(() => ({}));
  /** Set after heavy work, so that mounting does not lengthen the same task. */
  let shouldDeferMount = false;
  const run = createComputationRunner(() => {
    shouldDeferMount = true;
    return yieldToEventLoop();
  });
  const { createJob, waitUntilIdle } = createJobScheduler(error => {
    if (!(error instanceof DrawCanceledError)) {
      onError(error);
    }
  });
  let layers: Layer[] = [];
  let currentView: GridView | null = null;

  const publishShapes = (
    getShapes: (layer: Layer, mounted: LayerShapes) => LayerShapes,
  ): void => {
    const previous = store.getState();
    const next: Record<string, LayerShapes> = {};
    layers.forEach(layer => {
      const mounted = previous[layer.key] ?? layer.target;
      const shapes = getShapes(layer, mounted);
      next[layer.key] = shallow(shapes, mounted) ? mounted : shapes;
    });
    if (!shallow(previous, next)) {
      store.setState(next, true);
    }
  };

  const requestMount = createJob(async () => {
    if (shouldDeferMount) {
      await waitForFrame();
    }
    const frame = createMountFrame();
    publishShapes(({ target }, mounted) => ({
      chunks: frame.advanceShapes(mounted.chunks, target.chunks),
      lines: frame.advanceShapes(mounted.lines, target.lines),
    }));
    shouldDeferMount = frame.isFull();
    if (frame.isFull() && currentView) {
      requestMount();
    }
  });

  const activateSource = (layer: Layer, source: LayerSource): void => {
    layer.unsubscribe?.();
    layer.activeSource = source;
    layer.unsubscribe = source.subscribe?.(layer.requestDraw);
    layer.requestDraw();
  };

  /** Reduces the costliest layer that can be reduced, if `shapes` for `changedLayer` exceed the budget. */
  const enforceBudget = (
    changedLayer: Layer,
    shapes: LayerShapes,
    view: GridView,
  ): void => {
    const targets = layers.map(layer =>
      layer === changedLayer ? shapes : layer.target,
    );
    const findLayers = (measure: keyof RenderCost): Layer[] =>
      findCostlyLayers(targets, measure).map(index => layers[index]);
    const fragmented = findLayers('overlayCount').find(
      layer => layer.activeSource.fallback,
    );
    const detailed = findLayers('vertexCount').find(
      layer => !isReducedIn(layer, view),
    );
    if (fragmented?.activeSource.fallback) {
      activateSource(fragmented, fragmented.activeSource.fallback);
    } else if (detailed) {
      detailed.reducedView = view;
      detailed.requestDraw();
    }
  };

  const drawLayer = async (layer: Layer): Promise<void> => {
    const view = currentView;
    if (!view || !layers.includes(layer)) {
      return;
    }
    const source = layer.activeSource;
    const isReduced = isReducedIn(layer, view);
    // A drawing survives a pan, because a continuous gesture would otherwise never publish.
    const assertCurrent = (): void => {
      if (
        !layers.includes(layer) ||
        source !== layer.activeSource ||
        !isSimilarView(currentView, view, 1) ||
        isReduced !== isReducedIn(layer, view)
      ) {
        throw new DrawCanceledError();
      }
    };
    const setTarget = (drawn: LayerShapes, target: LayerShapes): void => {
      assertCurrent();
      enforceBudget(layer, drawn, view);
      assertCurrent();
      if (target !== layer.target) {
        layer.target = target;
        requestMount();
      }
    };
    const shapes = await source.drawShapes({
      view,
      isReduced,
      run: computation => run(computation, assertCurrent),
      onProgress: chunks =>
        setTarget({ chunks, lines: [] }, addLoadedChunks(layer.target, chunks)),
    });
    setTarget(shapes, shapes);
  };

  const createLayer = (
    key: string,
    source: LayerSource,
    previous?: Layer,
  ): Layer => {
    const layer: Layer = {
      key,
      source,
      activeSource: source,
      target: source.initialShapes ?? previous?.target ?? NO_SHAPES,
      reducedView: null,
      requestDraw: createJob(() => drawLayer(layer)),
    };
    activateSource(layer, source);
    return layer;
  };

  return {
    setSources: sources => {
      const previousLayers = layers;
      previousLayers
        .filter(({ key, source }) => sources.get(key) !== source)
        .forEach(layer => layer.unsubscribe?.());
      layers = Array.from(sources, ([key, source]) => {
        const previous = previousLayers.find(layer => layer.key === key);
        return previous?.source === source
          ? previous
          : createLayer(key, source, previous);
      });
      publishShapes((layer, mounted) =>
        previousLayers.includes(layer)
          ? mounted
          : (layer.source.initialShapes ?? mounted),
      );
    },
    setViewport: viewport => {
      currentView = viewport && toGridView(viewport);
      layers.forEach(layer => layer.requestDraw());
    },
    getShapes: store.getState,
    subscribe: store.subscribe,
    waitUntilIdle,
  };
};
