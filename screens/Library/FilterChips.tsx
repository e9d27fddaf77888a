import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "../../components/Chip";
import { ProblemFilterChip } from "../../components/ProblemFilterChip";
import { ProjectPickerSheet } from "../../components/ProjectPickerSheet";
import { spacing } from "../../constants/theme";
import type { CaptureFilter } from "../../domain/captureFilter";
import { useAppSelector } from "../../hooks/useAppStore";
import { useToday } from "../../hooks/useToday";
import { DateFilterSheet } from "./DateFilterSheet";
import { selectChipLabel, type ChipName } from "./filterLabels";
import { PresetFilterSheet, TagFilterSheet } from "./FilterSheets";
import type { LibraryFilters } from "./useLibraryFilters";

const CHIP_TITLES: Record<ChipName, string> = {
  projectId: "Project",
  presetId: "Preset",
  dayRange: "Dates",
  tag: "Before/After",
};
const CHIP_NAMES = Object.keys(CHIP_TITLES) as ChipName[];
const MAX_CHIP_WIDTH = 280;

interface FilterChipProps {
  name: ChipName;
  filter: CaptureFilter;
  onOpen: () => void;
  onRemove: () => void;
}

function FilterChip({ name, filter, onOpen, onRemove }: FilterChipProps): ReactElement {
  const today = useToday();
  const label = useAppSelector((state) => selectChipLabel(state, filter, name, today));
  if (label === null)
    return <Chip label={CHIP_TITLES[name]} trailing="dropdown" onPress={onOpen} style={styles.chip} />;
  return <Chip label={label} trailing="remove" isSelected onPress={onRemove} style={styles.chip} />;
}

/** The row of filters, with the sheet of each. The chips in use come first, so that none is scrolled out of view. */
export function FilterChips({ filters }: { filters: LibraryFilters }): ReactElement {
  const { filter, changeFilter, isShowingProblems, clearProblems } = filters;
  const [openName, setOpenName] = useState<ChipName | null>(null);
  const activeNames = CHIP_NAMES.filter((name) => filter[name] !== undefined);
  const inactiveNames = CHIP_NAMES.filter((name) => filter[name] === undefined);
  const closeSheet = (): void => setOpenName(null);

  function applyChanges(changes: CaptureFilter): void {
    closeSheet();
    changeFilter(changes);
  }

  return (
    <>
      <ScrollView
        // Returns to the start of the row when the chips change order.
        key={`${isShowingProblems} ${activeNames.join()}`}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {isShowingProblems && <ProblemFilterChip onClear={clearProblems} />}
        {[...activeNames, ...inactiveNames].map((name) => (
          <FilterChip
            key={name}
            name={name}
            filter={filter}
            onOpen={() => setOpenName(name)}
            onRemove={() => changeFilter({ [name]: undefined })}
          />
        ))}
      </ScrollView>
      <ProjectPickerSheet
        isVisible={openName === "projectId"}
        includesArchived
        selectedProjectId={undefined}
        onSelect={(projectId) => applyChanges({ projectId })}
        onDismiss={closeSheet}
      />
      <PresetFilterSheet isVisible={openName === "presetId"} onSelect={applyChanges} onDismiss={closeSheet} />
      <DateFilterSheet isVisible={openName === "dayRange"} onSelect={applyChanges} onDismiss={closeSheet} />
      <TagFilterSheet isVisible={openName === "tag"} onSelect={applyChanges} onDismiss={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  chip: { flexShrink: 0, maxWidth: MAX_CHIP_WIDTH },
});
