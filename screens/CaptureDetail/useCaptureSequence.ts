import { useMemo, useState } from "react";

import { formatInteger } from "../../domain/text";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectCaptureEntities, selectCaptureIds } from "../../store/capturesSlice";
import type { Capture } from "../../types/records";

export interface CaptureSequence {
  current: Capture;
  previous: Capture | null;
  next: Capture | null;
  index: number;
  totalCount: number;
  /** Moves to `previous` for -1 and to `next` for 1. */
  moveBy: (step: -1 | 1) => void;
}

/** "3 of 24" */
export function formatPosition({ index, totalCount }: CaptureSequence): string {
  return `${formatInteger(index + 1)} of ${formatInteger(totalCount)}`;
}

/**
 * Tracks the displayed capture within `captureIds`, which defaults to the whole library. When that capture is
 * deleted, the next one becomes current, or the previous one at the end. Returns null when none is left.
 */
export function useCaptureSequence(
  initialCaptureId: string,
  captureIds?: readonly string[],
): CaptureSequence | null {
  const allIds = useAppSelector(selectCaptureIds);
  const entities = useAppSelector(selectCaptureEntities);
  const [cursor, setCursor] = useState({ id: initialCaptureId, index: -1 });

  const existingIds = useMemo(() => captureIds?.filter((id) => id in entities), [captureIds, entities]);
  const ids = existingIds ?? allIds;
  const foundIndex = useMemo(() => ids.indexOf(cursor.id), [ids, cursor.id]);
  const index = foundIndex === -1 ? Math.min(cursor.index, ids.length - 1) : foundIndex;

  function getCaptureAt(captureIndex: number): Capture | null {
    const id = ids[captureIndex];
    return id === undefined ? null : (entities[id] ?? null);
  }

  function moveBy(step: -1 | 1): void {
    const target = getCaptureAt(index + step);
    if (target !== null) setCursor({ id: target.id, index: index + step });
  }

  const current = getCaptureAt(index);
  if (current === null) return null;
  if (current.id !== cursor.id || index !== cursor.index) setCursor({ id: current.id, index });

  return {
    current,
    previous: getCaptureAt(index - 1),
    next: getCaptureAt(index + 1),
    index,
    totalCount: ids.length,
    moveBy,
  };
}
