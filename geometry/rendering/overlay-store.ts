import { createStore } from 'zustand/vanilla';

type OverlayStore<Overlay> = {
  getOverlays: () => Overlay[];
  /** Ignores an array with the same elements, so that the snapshot keeps its identity. */
  publishOverlays: (overlays: Overlay[]) => void;
  subscribe: (listener: () => void) => () => void;
};

let revision = 0;

/** Unique across layers, because a native overlay that keeps its key may keep stale geometry. */
export const createOverlayKey = (prefix: string): string =>
  `${prefix}@${++revision}`;

export const createOverlayStore = <Overlay>(
  initialOverlays: Overlay[],
): OverlayStore<Overlay> => {
  const store = createStore<Overlay[]>(() => initialOverlays);
  return {
    getOverlays: store.getState,
    publishOverlays: overlays => {
      const previous = store.getState();
      if (
        overlays.length !== previous.length ||
        overlays.some((overlay, index) => overlay !== previous[index])
      ) {
        store.setState(overlays, true);
      }
    },
    subscribe: store.subscribe,
  };
};
