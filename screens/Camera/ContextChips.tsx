import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Chip } from "../../components/Chip";
import { PresetPickerSheet } from "../../components/PresetPickerSheet";
import { ProjectPickerSheet } from "../../components/ProjectPickerSheet";
import { NO_PRESET_LABEL } from "../../domain/presetGroups";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { selectActivePreset } from "../../store/presetsSlice";
import { activatePreset } from "../../store/presetThunks";
import { selectActiveProject } from "../../store/projectsSlice";
import { activateProject } from "../../store/projectThunks";

/** In a narrower window, the dropdown icon would truncate a typical project name. */
const MIN_DROPDOWN_WINDOW_WIDTH = 384;

/** The active project and preset, each with its picker. */
export function ContextChips({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const project = useAppSelector(selectActiveProject);
  const preset = useAppSelector(selectActivePreset);
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [openPicker, setOpenPicker] = useState<"project" | "preset" | null>(null);

  function closePicker(): void {
    setOpenPicker(null);
  }

  function changeProject(projectId: string | null): void {
    dispatch(activateProject(projectId));
    closePicker();
  }

  function changePreset(presetId: string | null): void {
    dispatch(activatePreset(presetId));
    closePicker();
  }

  function createProject(): void {
    closePicker();
    navigation.navigate("ProjectEdit", { activatesProject: true });
  }

  return (
    <>
      <Chip
        appearance="dark"
        icon={isLargeText ? undefined : "folder-outline"}
        trailing={width / fontScale >= MIN_DROPDOWN_WINDOW_WIDTH ? "dropdown" : undefined}
        label={project?.name ?? NO_PROJECT_LABEL}
        accessibilityLabel={`Project: ${project?.name ?? "none"}`}
        isDisabled={isDisabled}
        onPress={() => setOpenPicker("project")}
      />
      <Chip
        appearance="dark"
        icon={isLargeText ? undefined : "tune-variant"}
        label={preset?.name ?? NO_PRESET_LABEL}
        accessibilityLabel={`Preset: ${preset?.name ?? "none"}`}
        isDisabled={isDisabled}
        onPress={() => setOpenPicker("preset")}
        style={styles.presetChip}
      />
      <ProjectPickerSheet
        isVisible={openPicker === "project"}
        selectedProjectId={project?.id ?? null}
        onSelect={changeProject}
        onCreateProject={createProject}
        onDismiss={closePicker}
      />
      <PresetPickerSheet
        isVisible={openPicker === "preset"}
        canManage
        projectId={project?.id ?? null}
        selectedPresetId={preset?.id ?? null}
        onSelect={changePreset}
        onDismiss={closePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A long project name would otherwise shrink this chip to its icon.
  presetChip: { flexShrink: 0, maxWidth: "42%" },
});
