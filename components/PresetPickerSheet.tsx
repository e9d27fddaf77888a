import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../constants/theme";
import { groupPresetsByCategory, isPresetAvailable, NO_PRESET_LABEL } from "../domain/presetGroups";
import { listFieldEntries } from "../domain/workFields";
import { useAppSelector } from "../hooks/useAppStore";
import { selectPresets } from "../store/presetsSlice";
import type { Preset } from "../types/records";
import { AppButton } from "./AppButton";
import { AppIconButton } from "./AppIconButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";

const MAX_SUMMARY_LENGTH = 60;

interface PresetPickerSheetProps {
  isVisible: boolean;
  /** The sheet lists the global presets and those of this project. */
  projectId: string | null;
  /** Null selects "No preset"; undefined selects nothing. */
  selectedPresetId: string | null | undefined;
  /** The caller hides the sheet. */
  onSelect: (presetId: string | null) => void;
  onDismiss: () => void;
  /** Adds "New preset", which makes the new preset active, and an edit button on each row. */
  canManage?: boolean;
}

function summarizePreset(preset: Preset): string {
  const scope = preset.projectId === null ? "All projects" : "This project";
  const summary = [scope, ...listFieldEntries(preset).map(({ value }) => value)].join(" · ");
  const characters = [...summary];
  return characters.length > MAX_SUMMARY_LENGTH
    ? `${characters.slice(0, MAX_SUMMARY_LENGTH).join("")}…`
    : summary;
}

interface PresetRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onPress: () => void;
  onEdit?: () => void;
}

function PresetRow({ onEdit, ...rowProps }: PresetRowProps): ReactElement {
  const mark = rowProps.isChecked ? (
    <Icon name="check-circle" color={colors.primary} />
  ) : (
    <Icon name="circle-outline" />
  );
  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow {...rowProps} isFlush leading={mark} trailing={null} />
      </View>
      {onEdit && (
        <AppIconButton
          icon="pencil-outline"
          label={`Edit ${rowProps.title}`}
          color={colors.primary}
          onPress={onEdit}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

export function PresetPickerSheet({
  isVisible,
  projectId,
  selectedPresetId,
  onSelect,
  onDismiss,
  canManage = false,
}: PresetPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const presets = useAppSelector(selectPresets).filter((preset) => isPresetAvailable(preset, projectId));
  const groups = groupPresetsByCategory(presets);

  function createPreset(): void {
    onDismiss();
    navigation.navigate("PresetEdit", { activatesPreset: true });
  }

  function renderPreset(preset: Preset): ReactElement {
    return (
      <PresetRow
        key={preset.id}
        title={preset.name}
        subtitle={summarizePreset(preset)}
        isChecked={preset.id === selectedPresetId}
        onPress={() => onSelect(preset.id)}
        onEdit={canManage ? () => navigation.navigate("PresetEdit", { presetId: preset.id }) : undefined}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title="Choose a preset"
      footer={
        canManage && <AppButton label="New preset" icon="plus" variant="tonal" onPress={createPreset} />
      }
    >
      <PresetRow
        title={NO_PRESET_LABEL}
        subtitle="Uses the default file names"
        isChecked={selectedPresetId === null}
        onPress={() => onSelect(null)}
      />
      {groups.map(({ category, presets: groupPresets }) => (
        <View key={category ?? ""} style={styles.group}>
          {(category !== null || groups.length > 1) && (
            <AppText role="heading" variant="labelStrong" color={colors.heading} style={styles.category}>
              {category ?? "No category"}
            </AppText>
          )}
          {groupPresets.map(renderPreset)}
        </View>
      ))}
      {presets.length === 0 && (
        <Notice
          icon="tune-variant"
          message={`No presets yet. A preset fills in the details and names the files for one kind of work, such as Electrical or Final walkthrough.${canManage ? "" : " You can create one from the camera."}`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: spacing.xs },
  category: { paddingTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  choice: { flex: 1 },
  editButton: { marginRight: -spacing.sm },
});
