import type { DayGroup } from "../../domain/dayGroups";

export type ListItem =
  | { type: "day"; key: string; group: DayGroup }
  /** `key` is the capture's ID. `isFirst` and `isLast` refer to its day. */
  | { type: "row"; key: string; isFirst: boolean; isLast: boolean };

export function buildTimelineItems(groups: readonly DayGroup[]): ListItem[] {
  const items: ListItem[] = [];
  for (const group of groups) {
    items.push({ type: "day", key: group.day, group });
    const lastIndex = group.captureIds.length - 1;
    group.captureIds.forEach((key, index) => {
      items.push({ type: "row", key, isFirst: index === 0, isLast: index === lastIndex });
    });
  }
  return items;
}
