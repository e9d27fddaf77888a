import { useState, type ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { Footnote } from "../../components/Footnote";
import { ListRow } from "../../components/ListRow";
import { WorkFieldInput } from "../../components/WorkFieldInput";
import { MAX_WORK_FIELD_COUNT } from "../../constants/limits";
import { colors } from "../../constants/theme";
import {
  hasValueErrors,
  type CustomValueRow,
  type PresetForm,
  type PresetFormErrors,
} from "../../domain/presetForm";
import type { FieldEntry } from "../../domain/workFields";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import type { WorkFieldDef } from "../../types/records";
import { CustomValueInputs } from "./CustomValueInputs";

const TITLE = "Default values";

interface DefaultValuesCardProps {
  form: PresetForm;
  entries: readonly FieldEntry[];
  workFields: readonly WorkFieldDef[];
  errors: PresetFormErrors;
  hasSubmitted: boolean;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  onChange: (changes: Partial<PresetForm>) => void;
}

/** A summary that expands into inputs, so that many work fields do not bury the template. */
export function DefaultValuesCard({
  form,
  entries,
  workFields,
  errors,
  hasSubmitted,
  isEditing,
  onEditingChange,
  onChange,
}: DefaultValuesCardProps): ReactElement {
  const { idGenerator } = useDeviceServices();
  const [hasPressedDone, setHasPressedDone] = useState(false);
  const visibleErrors = hasSubmitted || hasPressedDone ? errors : null;
  const { customRows, fieldTexts } = form;

  function addRow(): void {
    const row = { rowId: idGenerator.createId(), savedKey: null, label: "", text: "" };
    onChange({ customRows: [...customRows, row] });
  }

  function replaceRow(changedRow: CustomValueRow): void {
    onChange({ customRows: customRows.map((row) => (row.rowId === changedRow.rowId ? changedRow : row)) });
  }

  function startEditing(): void {
    if (workFields.length === 0 && customRows.length === 0) addRow();
    onEditingChange(true);
  }

  function finishEditing(): void {
    setHasPressedDone(hasValueErrors(errors));
    onEditingChange(hasValueErrors(errors));
  }

  if (!isEditing && entries.length === 0) {
    return (
      <Card title={TITLE}>
        <ListRow
          icon="plus"
          title="Add default values"
          subtitle="Filled in on every capture"
          actionColor={colors.primary}
          onPress={startEditing}
        />
      </Card>
    );
  }

  if (!isEditing) {
    return (
      <Card
        title={TITLE}
        action={{ label: "Edit", accessibilityLabel: "Edit default values", onPress: startEditing }}
      >
        {entries.map(({ key, label, value }) => (
          <DetailRow key={key} label={label} value={value} />
        ))}
      </Card>
    );
  }

  return (
    <Card title={TITLE} action={{ label: "Done", onPress: finishEditing }} isPadded>
      {workFields.map((field) => (
        <WorkFieldInput
          key={field.key}
          field={field}
          value={fieldTexts[field.key] ?? ""}
          error={visibleErrors?.fields[field.key]}
          onChange={(text) => onChange({ fieldTexts: { ...fieldTexts, [field.key]: text } })}
        />
      ))}
      {workFields.some(({ defaultValue }) => defaultValue !== null) && (
        <Footnote text="A field you leave empty keeps the project’s default." />
      )}
      {customRows.map((row) => (
        <CustomValueInputs
          key={row.rowId}
          row={row}
          errors={visibleErrors?.customRows[row.rowId]}
          onChange={replaceRow}
          onRemove={() => onChange({ customRows: customRows.filter(({ rowId }) => rowId !== row.rowId) })}
        />
      ))}
      {customRows.length < MAX_WORK_FIELD_COUNT ? (
        <AppButton label="Add a value" icon="plus" variant="tonal" isCompact onPress={addRow} />
      ) : (
        <Footnote text={`A preset holds up to ${MAX_WORK_FIELD_COUNT} values of its own.`} />
      )}
    </Card>
  );
}
