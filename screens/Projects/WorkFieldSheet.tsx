import { type ReactElement, useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";

import { AppButton } from "../../components/AppButton";
import { ButtonRow } from "../../components/ButtonRow";
import { DiscardDialog } from "../../components/DiscardDialog";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Sheet } from "../../components/Sheet";
import { TextField } from "../../components/TextField";
import { WorkFieldInput } from "../../components/WorkFieldInput";
import { MAX_FIELD_LABEL_LENGTH } from "../../constants/limits";
import {
  createFieldDraft,
  createFieldKey,
  toWorkField,
  validateFieldDraft,
} from "../../domain/workFieldDrafts";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { selectLocale } from "../../store/sessionSlice";
import type { WorkFieldDef } from "../../types/records";
import { ChoiceListEditor } from "./ChoiceListEditor";
import { FIELD_TYPE_STYLES } from "./fieldTypes";

const TYPE_OPTIONS = (["text", "number", "choice"] as const).map((value) => ({
  value,
  ...FIELD_TYPE_STYLES[value],
}));

interface WorkFieldSheetProps {
  /** Null adds a field. */
  field: WorkFieldDef | null;
  /** True once the field is stored, when captures and templates may refer to its key. */
  isKeyFixed: boolean;
  otherFields: readonly WorkFieldDef[];
  onSave: (field: WorkFieldDef) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Open while mounted. */
export function WorkFieldSheet({
  field,
  isKeyFixed,
  otherFields,
  onSave,
  onRemove,
  onClose,
}: WorkFieldSheetProps): ReactElement {
  const { decimalSeparator } = useAppSelector(selectLocale);
  const [initialDraft] = useState(() => createFieldDraft(field, decimalSeparator));
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const { requestClose, dialogProps } = useDiscardConfirmation(hasChanges, onClose);
  const labelRef = useRef<TextInput>(null);
  const errors = validateFieldDraft(draft, otherFields, decimalSeparator);
  const shownErrors = showsErrors ? errors : null;
  const isChoice = draft.type === "choice";

  function saveField(): void {
    setShowsErrors(true);
    if (errors.label !== null) labelRef.current?.focus();
    // The keyboard could cover the message of another input.
    else Keyboard.dismiss();
    if (Object.values(errors).some((error) => error !== null)) return;
    const key = field && isKeyFixed ? field.key : createFieldKey(draft.label, otherFields);
    onSave(toWorkField(draft, key, decimalSeparator));
  }

  return (
    <>
      <Sheet
        isVisible={!dialogProps.isVisible}
        title={field ? "Edit field" : "New field"}
        onDismiss={requestClose}
        footer={
          <ButtonRow>
            {field ? (
              <AppButton label="Remove field" variant="dangerText" onPress={onRemove} />
            ) : (
              <AppButton label="Cancel" variant="tonal" onPress={requestClose} />
            )}
            <AppButton label="Done" onPress={saveField} />
          </ButtonRow>
        }
      >
        <TextField
          ref={labelRef}
          label="Label"
          placeholder="Room, circuit, permit number…"
          value={draft.label}
          error={shownErrors?.label}
          characterLimit={MAX_FIELD_LABEL_LENGTH}
          returnKeyType="done"
          onChangeText={(label) => setDraft({ ...draft, label })}
        />
        <SegmentedControl
          label="Field type"
          options={TYPE_OPTIONS}
          value={draft.type}
          onChange={(type) => setDraft({ ...draft, type })}
        />
        {isChoice && (
          <ChoiceListEditor draft={draft} error={shownErrors?.pendingChoice} onChange={setDraft} />
        )}
        {(!isChoice || draft.choices.length > 0) && (
          <WorkFieldInput
            field={{
              key: "default",
              label: "Starts as",
              type: draft.type,
              choices: draft.choices,
              defaultValue: null,
            }}
            isOptional
            value={isChoice && !draft.choices.includes(draft.defaultValue) ? "" : draft.defaultValue}
            error={shownErrors?.defaultValue}
            onChange={(defaultValue) => setDraft({ ...draft, defaultValue })}
          />
        )}
      </Sheet>
      <DiscardDialog {...dialogProps} />
    </>
  );
}
