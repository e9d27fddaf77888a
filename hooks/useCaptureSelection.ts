import { useLayoutEffect, useState, useSyncExternalStore } from "react";

import { createCaptureSelection, type CaptureSelection } from "../domain/captureSelection";

const subscribeToNothing = (): (() => void) => () => undefined;

/**
 * Returns a stable selection that holds only members of `visibleIds`. The caller does not render when it
 * changes. With `initialIds`, it starts active.
 */
export function useCaptureSelection(
  visibleIds: readonly string[],
  initialIds?: readonly string[],
): CaptureSelection {
  const [selection] = useState(() => createCaptureSelection(initialIds));
  useLayoutEffect(() => selection.setVisibleIds(visibleIds), [selection, visibleIds]);
  return selection;
}

export function useIsSelecting(selection: CaptureSelection): boolean {
  return useSyncExternalStore(selection.subscribe, selection.isActive);
}

export function useSelectedCount(selection: CaptureSelection): number {
  return useSyncExternalStore(selection.subscribe, selection.getCount);
}

export function useIsAllSelected(selection: CaptureSelection): boolean {
  return useSyncExternalStore(selection.subscribe, selection.isAllSelected);
}

/** Returns whether all of `ids` are selected, or undefined while there is no active selection. */
export function useIsSelected(
  selection: CaptureSelection | undefined,
  ids: readonly string[],
): boolean | undefined {
  return useSyncExternalStore(selection?.subscribe ?? subscribeToNothing, () =>
    selection?.isActive() ? ids.every(selection.hasId) : undefined,
  );
}
