import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { MAX_FIELD_VALUE_LENGTH } from "../constants/limits";
import { spacing } from "../constants/theme";
import type { WorkFieldDef } from "../types/records";
import { Chip } from "./Chip";
import { FieldLabel } from "./FieldLabel";
import { Notice } from "./Notice";
import { TextField } from "./TextField";

/** The iOS decimal pad has no minus sign. */
const NUMBER_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

interface WorkFieldInputProps {
  field: WorkFieldDef;
  /** Input text: see `formatFieldInput` and `parseFieldInput`. */
  value: string;
  error?: string | null;
  isOptional?: boolean;
  onChange: (value: string) => void;
}

function ChoiceInput({ field, value, error, isOptional, onChange }: WorkFieldInputProps): ReactElement {
  const choices = field.choices ?? [];
  // A stored value stays visible after its choice is removed from the project.
  const options = value === "" || choices.includes(value) ? choices : [...choices, value];
  return (
    <View>
      <FieldLabel text={field.label} isOptional={isOptional} />
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option === value ? "" : option)}
          />
        ))}
      </View>
      {error ? <Notice tone="error" message={error} /> : null}
    </View>
  );
}

/** The input for one work field's value. Pressing the selected choice clears it. */
export function WorkFieldInput(props: WorkFieldInputProps): ReactElement {
  const { field, value, error, isOptional, onChange } = props;
  if (field.type === "choice") return <ChoiceInput {...props} />;
  return (
    <TextField
      label={field.label}
      value={value}
      error={error}
      isOptional={isOptional}
      characterLimit={MAX_FIELD_VALUE_LENGTH}
      keyboardType={field.type === "number" ? NUMBER_KEYBOARD_TYPE : "default"}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
