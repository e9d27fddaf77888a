import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../constants/theme";
import { groupByDay } from "../../domain/dayGroups";
import { useAppStore } from "../../hooks/useAppStore";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { DayHeading } from "./DayHeading";
import { buildTimelineItems, type ListItem } from "./listItems";
import { TimelineRow } from "./TimelineRow";

interface CaptureListProps {
  /** Newest first. Must keep its identity between renders, as must `onPressCapture`. */
  captureIds: readonly string[];
  onPressCapture: (captureId: string) => void;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Shown under the header when there are no captures. */
  emptyState?: ReactElement;
}

/** With it enabled, FlashList would add new captures above the visible area. */
const MAINTAIN_POSITION = { disabled: true };

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string => item.type;

/** A virtualized list of captures, grouped by day. */
export function CaptureList({
  captureIds,
  onPressCapture,
  header,
  emptyState,
}: CaptureListProps): ReactElement {
  const store = useAppStore();
  const insets = useSafeAreaInsets();

  // `takenAt` never changes, so an edit or a verification renders its own row without regrouping the list.
  const items = useMemo(
    () => buildTimelineItems(groupByDay(selectCapturesByIds(store.getState(), captureIds))),
    [captureIds, store],
  );

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === "day" ? (
        <DayHeading group={item.group} />
      ) : (
        <TimelineRow
          captureId={item.key}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onPress={onPressCapture}
        />
      ),
    [onPressCapture],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}
