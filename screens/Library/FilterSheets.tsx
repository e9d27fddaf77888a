import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { NO_TAG_LABEL } from "../../components/TagControl";
import { TAG_LABELS } from "../../constants/messages";
import type { CaptureFilter } from "../../domain/captureFilter";
import { groupPresetsByCategory, NO_PRESET_LABEL } from "../../domain/presetGroups";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectPresets } from "../../store/presetsSlice";
import { selectProjectsById } from "../../store/projectsSlice";

export interface FilterSheetProps {
  isVisible: boolean;
  /** The caller hides the sheet. */
  onSelect: (changes: CaptureFilter) => void;
  onDismiss: () => void;
}

interface FilterOptionProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function FilterOption(props: FilterOptionProps): ReactElement {
  return <ListRow {...props} isFlush isChecked={false} />;
}

/** Lists the presets of every project, unlike the camera's picker. */
function PresetOptions({ onSelect }: Pick<FilterSheetProps, "onSelect">): ReactElement {
  const presets = groupPresetsByCategory(useAppSelector(selectPresets)).flatMap((group) => group.presets);
  const projectsById = useAppSelector(selectProjectsById);
  return (
    <View role="radiogroup" aria-label="Preset">
      {presets.map(({ id, name, projectId }) => (
        <FilterOption
          key={id}
          title={name}
          subtitle={projectId === null ? "All projects" : projectsById.get(projectId)?.name}
          onPress={() => onSelect({ presetId: id })}
        />
      ))}
      <FilterOption title={NO_PRESET_LABEL} onPress={() => onSelect({ presetId: null })} />
    </View>
  );
}

export function PresetFilterSheet({ onSelect, ...sheetProps }: FilterSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Filter by preset">
      <PresetOptions onSelect={onSelect} />
    </Sheet>
  );
}

export function TagFilterSheet({ onSelect, ...sheetProps }: FilterSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Filter by tag">
      <View role="radiogroup" aria-label="Before/After tag">
        <FilterOption title={TAG_LABELS.before} onPress={() => onSelect({ tag: "before" })} />
        <FilterOption title={TAG_LABELS.after} onPress={() => onSelect({ tag: "after" })} />
        <FilterOption title={NO_TAG_LABEL} onPress={() => onSelect({ tag: null })} />
      </View>
    </Sheet>
  );
}
