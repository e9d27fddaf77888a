import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import { TextField } from "../../components/TextField";
import { MAX_FIELD_LABEL_LENGTH, MAX_FIELD_VALUE_LENGTH } from "../../constants/limits";
import { colors, spacing, typography } from "../../constants/theme";
import type { CustomValueRow, PresetFormErrors } from "../../domain/presetForm";
import { useIsLargeText } from "../../hooks/useIsLargeText";

interface CustomValueInputsProps {
  row: CustomValueRow;
  errors: PresetFormErrors["customRows"][string] | undefined;
  onChange: (row: CustomValueRow) => void;
  onRemove: () => void;
}

export function CustomValueInputs({ row, errors, onChange, onRemove }: CustomValueInputsProps): ReactElement {
  const valueRef = useRef<TextInput>(null);
  const isLargeText = useIsLargeText();
  const fieldStyle = !isLargeText && styles.cell;
  return (
    <View style={styles.row}>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <TextField
          label="Label"
          value={row.label}
          error={errors?.label}
          characterLimit={MAX_FIELD_LABEL_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => valueRef.current?.focus()}
          onChangeText={(label) => onChange({ ...row, label })}
          style={fieldStyle}
        />
        <TextField
          ref={valueRef}
          label="Value"
          value={row.text}
          error={errors?.text}
          characterLimit={MAX_FIELD_VALUE_LENGTH}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => onChange({ ...row, text })}
          style={fieldStyle}
        />
      </View>
      <AppIconButton
        icon="close"
        label={`Remove ${row.label.trim() || "this value"}`}
        color={colors.secondaryText}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fields: { flex: 1, gap: spacing.sm },
  cell: { flex: 1 },
  // Level with the inputs, under their labels.
  removeButton: { marginTop: typography.label.lineHeight + spacing.xs, marginRight: -spacing.md },
});
