import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { Chip } from "../../components/Chip";
import { TextField } from "../../components/TextField";
import { MAX_PRESET_CATEGORY_LENGTH } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { groupPresetsByCategory } from "../../domain/presetGroups";
import type { Preset } from "../../types/records";

const MAX_SUGGESTION_COUNT = 6;

interface CategoryFieldProps {
  inputRef: Ref<TextInput>;
  category: string;
  error: string | null;
  /** Their categories are offered while the field is empty. */
  presets: readonly Preset[];
  onChange: (category: string) => void;
}

export function CategoryField({
  inputRef,
  category,
  error,
  presets,
  onChange,
}: CategoryFieldProps): ReactElement {
  const suggestions = groupPresetsByCategory(presets)
    .flatMap((group) => group.category ?? [])
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField
        ref={inputRef}
        label="Category"
        isOptional
        value={category}
        error={error}
        characterLimit={MAX_PRESET_CATEGORY_LENGTH}
        returnKeyType="done"
        onChangeText={onChange}
      />
      {category === "" && (
        <View style={styles.chips}>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
