import type { DayGroup } from "../../domain/dayGroups";
import type { LibraryLayout } from "../../types/records";

export const GRID_COLUMN_COUNT = 3;

/** A timeline row is just its capture's ID: allocating an object for each would double the time to filter. */
export type ListItem =
  | string
  | { type: "section"; key: string; title: string }
  | { type: "day"; key: string; group: DayGroup }
  | { type: "tiles"; key: string; captureIds: string[] };

export interface ListSection {
  /** Null for the only section of a list. */
  title: string | null;
  groups: readonly DayGroup[];
}

function appendGridRows(items: ListItem[], captureIds: readonly string[], columnCount: number): void {
  captureIds.forEach((key, index) => {
    if (index % columnCount !== 0) return;
    items.push({ type: "tiles", key, captureIds: captureIds.slice(index, index + columnCount) });
  });
}

/** Flattens sections for the virtualized list, and omits the empty ones. */
export function buildListItems(
  sections: readonly ListSection[],
  layout: LibraryLayout,
  columnCount = GRID_COLUMN_COUNT,
): ListItem[] {
  const items: ListItem[] = [];
  for (const { title, groups } of sections) {
    if (title !== null && groups.length > 0) items.push({ type: "section", key: title, title });
    for (const group of groups) {
      items.push({ type: "day", key: `${title} ${group.day}`, group });
      if (layout === "grid") appendGridRows(items, group.captureIds, columnCount);
      else items.push(...group.captureIds);
    }
  }
  return items;
}
