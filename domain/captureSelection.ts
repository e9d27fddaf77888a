/**
 * The selected captures of one list. It lives outside React state, so that each tile subscribes to its own
 * flag and a toggle renders no other tile.
 */
export interface CaptureSelection {
  subscribe: (listener: () => void) => () => void;
  /** Whether a press selects. An active selection can be empty. */
  isActive: () => boolean;
  getCount: () => number;
  hasId: (id: string) => boolean;
  /** In the order of the list. */
  getIds: () => string[];
  isAllSelected: () => boolean;
  start: () => void;
  end: () => void;
  /** Selects `ids`, or deselects them if all of them are selected. Starts the selection. */
  toggleIds: (ids: readonly string[]) => void;
  toggleAll: () => void;
  /** Replaces the list, and deselects the captures that have left it. */
  setVisibleIds: (ids: readonly string[]) => void;
}

/** With `initialIds`, the selection starts active. */
export function createCaptureSelection(initialIds?: readonly string[]): CaptureSelection {
  const listeners = new Set<() => void>();
  let selectedIds = new Set(initialIds);
  let visibleIds: readonly string[] = [];
  let isActive = initialIds !== undefined;

  const hasId = (id: string): boolean => selectedIds.has(id);
  const getIds = (): string[] => (selectedIds.size === 0 ? [] : visibleIds.filter(hasId));
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  function toggleIds(ids: readonly string[]): void {
    if (ids.every(hasId)) ids.forEach((id) => selectedIds.delete(id));
    else ids.forEach((id) => selectedIds.add(id));
    isActive = true;
    notifyListeners();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isActive: () => isActive,
    getCount: () => selectedIds.size,
    hasId,
    getIds,
    isAllSelected: () => selectedIds.size > 0 && selectedIds.size === visibleIds.length,
    start() {
      isActive = true;
      notifyListeners();
    },
    end() {
      isActive = false;
      selectedIds.clear();
      notifyListeners();
    },
    toggleIds,
    toggleAll: () => toggleIds(visibleIds),
    setVisibleIds(ids) {
      visibleIds = ids;
      selectedIds = new Set(getIds());
      notifyListeners();
    },
  };
}
