import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Chip } from "../../components/Chip";
import { TextField } from "../../components/TextField";
import { MAX_CHOICE_COUNT, MAX_FIELD_VALUE_LENGTH } from "../../constants/limits";
import { colors, spacing } from "../../constants/theme";
import { addPendingChoice, getPendingChoiceError, type WorkFieldDraft } from "../../domain/workFieldDrafts";

interface ChoiceListEditorProps {
  draft: WorkFieldDraft;
  /** The error of an attempt to save the field. */
  error: string | null | undefined;
  onChange: (draft: WorkFieldDraft) => void;
}

export function ChoiceListEditor({ draft, error, onChange }: ChoiceListEditorProps): ReactElement {
  const [isAddRejected, setIsAddRejected] = useState(false);
  const pendingChoiceError = getPendingChoiceError(draft);

  function addChoice(): void {
    setIsAddRejected(pendingChoiceError !== null);
    if (pendingChoiceError === null) onChange(addPendingChoice(draft));
  }

  return (
    <View style={styles.editor}>
      <View style={styles.labelRow}>
        <AppText variant="label">Choices</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {`${draft.choices.length}/${MAX_CHOICE_COUNT}`}
        </AppText>
      </View>
      <View style={styles.inputRow}>
        <TextField
          label="New choice"
          isLabelHidden
          placeholder="Type a choice"
          value={draft.pendingChoice}
          error={isAddRejected ? pendingChoiceError : error}
          characterLimit={MAX_FIELD_VALUE_LENGTH}
          submitBehavior="submit"
          returnKeyType="next"
          onChangeText={(pendingChoice) => onChange({ ...draft, pendingChoice })}
          onSubmitEditing={addChoice}
          style={styles.input}
        />
        <AppButton
          label="Add"
          accessibilityLabel="Add choice"
          variant="tonal"
          isCompact
          onPress={addChoice}
        />
      </View>
      <View style={styles.chips}>
        {draft.choices.map((choice) => (
          <Chip
            key={choice}
            label={choice}
            trailing="remove"
            onPress={() => onChange({ ...draft, choices: draft.choices.filter((other) => other !== choice) })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs },
  labelRow: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  inputRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  input: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
