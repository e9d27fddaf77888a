import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../constants/theme";
import type { CaptureSelection } from "../../domain/captureSelection";
import { groupByDay } from "../../domain/dayGroups";
import { useAppStore } from "../../hooks/useAppStore";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { selectCapturesByIds } from "../../store/capturesSlice";
import type { Capture, LibraryLayout } from "../../types/records";
import { AppText } from "../AppText";
import { DayHeading } from "./DayHeading";
import { GridRow } from "./GridRow";
import { buildListItems, GRID_COLUMN_COUNT, type ListItem, type ListSection } from "./listItems";
import { TimelineRow } from "./TimelineRow";

export interface SuggestedCaptures {
  title: string;
  captureIds: readonly string[];
}

interface CaptureListProps {
  /** Newest first. Must keep its identity between renders, as must `suggested` and `onPressCapture`. */
  captureIds: readonly string[];
  /** The records of `captureIds`. A caller that has them saves the list a lookup for each ID. */
  captures?: readonly Capture[];
  /** Members of `captureIds` that are listed first, in a section of their own. */
  suggested?: SuggestedCaptures;
  layout: LibraryLayout;
  /** A long press starts it. While it is active, a press selects instead of calling `onPressCapture`. */
  selection?: CaptureSelection;
  onPressCapture?: (captureId: string) => void;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Shown under the header when there are no captures. */
  emptyState?: ReactElement;
}

/** Wider tiles, so that their badges fit. */
const LARGE_TEXT_COLUMN_COUNT = 2;

/** With it enabled, FlashList would add new captures above the visible area. */
const MAINTAIN_POSITION = { disabled: true };

const getItemKey = (item: ListItem): string => (typeof item === "string" ? item : item.key);
const getItemType = (item: ListItem): string => (typeof item === "string" ? "row" : item.type);

function buildSections(captures: readonly Capture[], suggested?: SuggestedCaptures): ListSection[] {
  if (!suggested?.captureIds.length) return [{ title: null, groups: groupByDay(captures) }];
  const suggestedIds = new Set(suggested.captureIds);
  return [
    { title: suggested.title, groups: groupByDay(captures.filter(({ id }) => suggestedIds.has(id))) },
    { title: "Everything else", groups: groupByDay(captures.filter(({ id }) => !suggestedIds.has(id))) },
  ];
}

/** A virtualized list of captures, grouped by day. */
export function CaptureList({
  captureIds,
  captures,
  suggested,
  layout,
  selection,
  onPressCapture,
  header,
  emptyState,
}: CaptureListProps): ReactElement {
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const columnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : GRID_COLUMN_COUNT;

  // `takenAt` never changes, so an edit or a verification renders its own row without regrouping the list.
  const items = useMemo(() => {
    const listedCaptures = captures ?? selectCapturesByIds(store.getState(), captureIds);
    return buildListItems(buildSections(listedCaptures, suggested), layout, columnCount);
  }, [captureIds, captures, columnCount, layout, store, suggested]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item, index }) => {
      if (typeof item === "string") {
        return (
          <TimelineRow
            captureId={item}
            isFirst={typeof items[index - 1] !== "string"}
            isLast={typeof items[index + 1] !== "string"}
            selection={selection}
            onPress={onPressCapture}
          />
        );
      }
      switch (item.type) {
        case "section":
          return (
            <AppText role="heading" variant="title" color={colors.heading} style={styles.sectionTitle}>
              {item.title}
            </AppText>
          );
        case "day":
          return <DayHeading group={item.group} selection={selection} />;
        case "tiles":
          return (
            <GridRow
              captureIds={item.captureIds}
              columnCount={columnCount}
              selection={selection}
              onPress={onPressCapture}
            />
          );
      }
    },
    [columnCount, items, onPressCapture, selection],
  );

  return (
    <FlashList
      // The measured heights of one layout do not apply to the other.
      key={`${layout} ${columnCount}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
