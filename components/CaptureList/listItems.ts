import type { DayGroup } from "../../domain/dayGroups";
import type { LibraryLayout } from "../../types/records";

export const GRID_COLUMN_COUNT = 3;

export type ListItem =
  | { type: "section"; key: string; title: string }
  | { type: "day"; key: string; group: DayGroup }
  /** `key` is the capture's ID. `isFirst` and `isLast` refer to its day. */
  | { type: "row"; key: string; isFirst: boolean; isLast: boolean }
  | { type: "tiles"; key: string; captureIds: string[] };

export interface ListSection {
  /** Null for the only section of a list. */
  title: string | null;
  groups: readonly DayGroup[];
}

function appendTimelineRows(items: ListItem[], captureIds: readonly string[]): void {
  const lastIndex = captureIds.length - 1;
  captureIds.forEach((key, index) => {
    items.push({ type: "row", key, isFirst: index === 0, isLast: index === lastIndex });
  });
}

function appendGridRows(items: ListItem[], captureIds: readonly string[]): void {
  captureIds.forEach((key, index) => {
    if (index % GRID_COLUMN_COUNT !== 0) return;
    items.push({ type: "tiles", key, captureIds: captureIds.slice(index, index + GRID_COLUMN_COUNT) });
  });
}

/** Flattens sections for the virtualized list, and omits the empty ones. */
export function buildListItems(sections: readonly ListSection[], layout: LibraryLayout): ListItem[] {
  const appendRows = layout === "grid" ? appendGridRows : appendTimelineRows;
  const items: ListItem[] = [];
  for (const { title, groups } of sections) {
    if (title !== null && groups.length > 0) items.push({ type: "section", key: title, title });
    for (const group of groups) {
      items.push({ type: "day", key: `${title} ${group.day}`, group });
      appendRows(items, group.captureIds);
    }
  }
  return items;
}
