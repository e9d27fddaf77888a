import { useRef, useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { MAX_TEMPLATE_LENGTH } from "../constants/limits";
import { colors, radii, spacing } from "../constants/theme";
import {
  BUILT_IN_TOKENS,
  formatFieldToken,
  getTemplateError,
  insertToken,
  listTemplateFieldKeys,
  type TextSelection,
} from "../domain/fileNameTemplate";
import { useAppSelector } from "../hooks/useAppStore";
import { useNextFileName } from "../hooks/useNextFileName";
import type { FileNameInput } from "../store/fileNameThunks";
import { selectProjectById } from "../store/projectsSlice";
import { AppText } from "./AppText";
import { Chip } from "./Chip";
import { TextField } from "./TextField";

/** `projectId` and `preset` supply the work field chips and the example. */
interface TemplateEditorProps extends FileNameInput {
  onChange: (template: string) => void;
  inputRef?: Ref<TextInput>;
}

export function TemplateEditor({ onChange, inputRef, ...input }: TemplateEditorProps): ReactElement {
  const { template, projectId, preset } = input;
  const project = useAppSelector((state) => selectProjectById(state, projectId));
  const nextFileName = useNextFileName(input);
  // Null until the first focus, so that a chip appends even where an unfocused input reports index 0.
  const selectionRef = useRef<TextSelection | null>(null);
  // Controls the selection only from an insertion to the input's next event; typing would race with it.
  const [insertedSelection, setInsertedSelection] = useState<TextSelection>();

  const fields = [...(project?.workFields ?? []), ...(preset?.entries ?? [])];
  const labelsByKey = new Map(fields.map(({ key, label }) => [key, label]));
  const fieldTokens = [...labelsByKey].map(([key, label]) => ({ text: formatFieldToken(key), label }));
  const absentKey = listTemplateFieldKeys(template).find((key) => !labelsByKey.has(key));
  const error = getTemplateError(template);
  const endSelection = { start: template.length, end: template.length };

  function addToken(tokenText: string): void {
    const result = insertToken(template, selectionRef.current ?? endSelection, tokenText);
    onChange(result.template);
    if (selectionRef.current === null) return;
    selectionRef.current = { start: result.cursorIndex, end: result.cursorIndex };
    setInsertedSelection(selectionRef.current);
  }

  return (
    <View style={styles.editor}>
      {/* Above the input, where the keyboard does not cover it. */}
      <View accessible style={styles.example}>
        <AppText variant="caption" color={colors.secondaryText}>
          Next photo
        </AppText>
        {error === null ? (
          <AppText variant="mono" color={colors.heading}>
            {nextFileName}
          </AppText>
        ) : (
          <AppText variant="bodySmall" color={colors.secondaryText}>
            Fix the template to see its name.
          </AppText>
        )}
      </View>
      <TextField
        ref={inputRef}
        label="Template"
        value={template}
        error={error}
        hint={absentKey && `There is no “${absentKey}” work field here, so that part stays empty.`}
        characterLimit={MAX_TEMPLATE_LENGTH}
        isMono
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        selection={insertedSelection}
        onFocus={() => {
          selectionRef.current ??= endSelection;
        }}
        onSelectionChange={({ nativeEvent }) => {
          if (selectionRef.current !== null) selectionRef.current = nativeEvent.selection;
          setInsertedSelection(undefined);
        }}
        onChangeText={(text) => {
          setInsertedSelection(undefined);
          onChange(text.replace(/[\r\n]/g, ""));
        }}
      />
      <View style={styles.chips}>
        {[...BUILT_IN_TOKENS, ...fieldTokens].map(({ text, label }) => (
          <Chip
            key={text}
            icon="plus"
            label={label}
            accessibilityLabel={`Insert ${label}`}
            onPress={() => addToken(text)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  example: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.primaryContainer },
});
