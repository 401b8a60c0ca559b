import { useMemo, useState } from 'react';
import {
  findNearestEdge,
  getEdgeMidpoint,
  splitEdge,
} from '../../geometry/boundary/corner-edits';
import type { Coordinate, Land } from '../../models';
import { MIN_CORNER_COUNT } from '../../models/boundary';
import type { BoundaryDraft } from '../../models/boundary';
import { i18n } from '../../translation';
import { useServices } from '../app/app-context';
import type { MapHandle, MapHandleProps } from '../map/map-view-props';

type Handle = MapHandle & { index: number };

export type CornerEditor = {
  /** Includes a drag in progress. */
  corners: Coordinate[];
  hasSelection: boolean;
  hasChanges: boolean;
  isRestored: boolean;
  handleProps: MapHandleProps;
  addCorner: (corner: Coordinate) => void;
  removeSelectedCorner: () => void;
  clearSelection: () => void;
  clearCorners: () => void;
  undoChange: () => void;
};

const createHandles = (
  corners: Coordinate[],
  selectedIndex: number | null,
): Handle[] =>
  (['corner', 'midpoint'] as const)
    .filter(type => type === 'corner' || corners.length >= MIN_CORNER_COUNT)
    .flatMap(type =>
      corners.map((corner, index) => ({
        key: `${type}:${index}`,
        type,
        index,
        coordinate:
          type === 'corner' ? corner : getEdgeMidpoint(corners, index),
        label: i18n.t(`boundary.${type}`, { number: index + 1 }),
        isSelected: type === 'corner' && index === selectedIndex,
      })),
    );

/** Moves the handle's corner to its coordinate. A midpoint becomes a new corner. */
const applyHandle = (
  corners: Coordinate[],
  { type, index, coordinate }: Handle,
): Coordinate[] =>
  type === 'midpoint'
    ? splitEdge(corners, index, coordinate)
    : corners.map((corner, cornerIndex) =>
        cornerIndex === index ? coordinate : corner,
      );

/** The corners being drawn, with their map handles and an undo history. */
export const useCornerEditor = (
  { id: landId, boundary }: Land,
  storedDraft: BoundaryDraft | null,
): CornerEditor => {
  const { boundaries } = useServices();
  const [history, setHistory] = useState<BoundaryDraft[]>([
    { corners: boundary ?? [], isDrawnInOrder: boundary === null },
    ...(storedDraft ? [storedDraft] : []),
  ]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [draggedHandle, setDraggedHandle] = useState<Handle | null>(null);
  const draft = history[history.length - 1];
  const { corners } = draft;
  const handles = useMemo(
    () => createHandles(corners, selectedIndex),
    [corners, selectedIndex],
  );

  const replaceHistory = (drafts: BoundaryDraft[]): void => {
    setHistory(drafts);
    boundaries.storeDraft(landId, drafts.slice(1).at(-1) ?? null);
    setSelectedIndex(null);
    setDraggedHandle(null);
  };
  const commitChange = (change: Partial<BoundaryDraft>): void =>
    replaceHistory([...history, { ...draft, ...change }]);
  const findHandle = (key: string, coordinate?: Coordinate): Handle | null => {
    const handle = handles.find(candidate => candidate.key === key);
    return handle
      ? { ...handle, coordinate: coordinate ?? handle.coordinate }
      : null;
  };
  const commitHandle = (handle: Handle | null): void => {
    if (handle) {
      commitChange({ corners: applyHandle(corners, handle) });
    }
  };

  return {
    corners: useMemo(
      () => (draggedHandle ? applyHandle(corners, draggedHandle) : corners),
      [corners, draggedHandle],
    ),
    hasSelection: selectedIndex !== null,
    hasChanges: history.length > 1,
    isRestored: draft === storedDraft,
    handleProps: {
      handles: draggedHandle
        ? handles
            .map(handle =>
              handle.key === draggedHandle.key ? draggedHandle : handle,
            )
            .filter(
              handle => handle.type === 'corner' || handle === draggedHandle,
            )
        : handles,
      onHandlePress: key => {
        const handle = findHandle(key);
        if (handle?.type === 'corner') {
          setSelectedIndex(handle.isSelected ? null : handle.index);
        } else {
          commitHandle(handle);
        }
      },
      onHandleDrag: (key, coordinate) =>
        setDraggedHandle(findHandle(key, coordinate)),
      onHandleDragEnd: (key, coordinate) =>
        commitHandle(findHandle(key, coordinate)),
    },
    addCorner: corner =>
      commitChange({
        corners: draft.isDrawnInOrder
          ? [...corners, corner]
          : splitEdge(corners, findNearestEdge(corners, corner), corner),
      }),
    removeSelectedCorner: () =>
      commitChange({
        corners: corners.filter((_, index) => index !== selectedIndex),
      }),
    clearSelection: () => setSelectedIndex(null),
    clearCorners: () => commitChange({ corners: [], isDrawnInOrder: true }),
    undoChange: () =>
      replaceHistory(history.slice(0, Math.max(1, history.length - 1))),
  };
};
