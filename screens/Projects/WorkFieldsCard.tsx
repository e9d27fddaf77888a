import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { MAX_WORK_FIELD_COUNT } from "../../constants/limits";
import { colors, spacing } from "../../constants/theme";
import { formatCount } from "../../domain/text";
import type { WorkFieldDef } from "../../types/records";
import { FIELD_TYPE_STYLES } from "./fieldTypes";
import { WorkFieldSheet } from "./WorkFieldSheet";

/** A longer list of choices is summarized by its count. */
const MAX_CHOICES_TEXT_LENGTH = 60;

interface WorkFieldsCardProps {
  fields: WorkFieldDef[];
  /** The fields as they are stored. Their keys survive a rename. */
  storedFields: readonly WorkFieldDef[];
  onChange: (fields: WorkFieldDef[]) => void;
}

function formatChoices(choices: readonly string[]): string {
  const text = choices.join(", ");
  return text.length > MAX_CHOICES_TEXT_LENGTH ? formatCount(choices.length, "choice") : text;
}

function describeField({ type, choices, defaultValue }: WorkFieldDef): string {
  const description = choices ? formatChoices(choices) : FIELD_TYPE_STYLES[type].label;
  return defaultValue === null ? description : `${description} · starts as ${defaultValue}`;
}

export function WorkFieldsCard({ fields, storedFields, onChange }: WorkFieldsCardProps): ReactElement {
  // The sheet is open while this is not null; a null `field` is a new one.
  const [editing, setEditing] = useState<{ field: WorkFieldDef | null } | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const editedField = editing?.field ?? null;
  const otherFields = fields.filter((field) => field !== editedField);

  function applyFields(nextFields: WorkFieldDef[]): void {
    setEditing(null);
    onChange(nextFields);
  }

  function saveField(savedField: WorkFieldDef): void {
    if (editedField === null) applyFields([...fields, savedField]);
    else applyFields(fields.map((field) => (field === editedField ? savedField : field)));
  }

  function moveField(field: WorkFieldDef, targetIndex: number): void {
    const nextFields = fields.filter((other) => other !== field);
    nextFields.splice(targetIndex, 0, field);
    onChange(nextFields);
  }

  function renderMoveButtons(field: WorkFieldDef, index: number): ReactElement {
    return (
      <View style={styles.moveButtons}>
        <AppIconButton
          icon="arrow-up"
          label={`Move ${field.label} up`}
          isDisabled={index === 0}
          onPress={() => moveField(field, index - 1)}
        />
        <AppIconButton
          icon="arrow-down"
          label={`Move ${field.label} down`}
          isDisabled={index === fields.length - 1}
          onPress={() => moveField(field, index + 1)}
        />
      </View>
    );
  }

  const reorderAction = {
    label: isReordering ? "Done" : "Reorder",
    onPress: () => setIsReordering(!isReordering),
  };
  const isFull = fields.length >= MAX_WORK_FIELD_COUNT;
  return (
    <>
      <Card title="Work fields" action={fields.length > 1 ? reorderAction : undefined}>
        {fields.map((field, index) => (
          <ListRow
            key={field.key}
            icon={FIELD_TYPE_STYLES[field.type].icon}
            title={field.label}
            subtitle={describeField(field)}
            trailing={isReordering ? renderMoveButtons(field, index) : undefined}
            onPress={isReordering ? undefined : () => setEditing({ field })}
          />
        ))}
        {isFull && (
          <ListRow
            icon="information-outline"
            title={`A project can have up to ${MAX_WORK_FIELD_COUNT} work fields.`}
          />
        )}
        {!isFull && !isReordering && (
          <ListRow
            icon="plus"
            title="Add a field"
            actionColor={colors.primary}
            onPress={() => setEditing({ field: null })}
          />
        )}
      </Card>
      {editing && (
        <WorkFieldSheet
          field={editedField}
          isKeyFixed={storedFields.some(({ key }) => key === editedField?.key)}
          otherFields={otherFields}
          onSave={saveField}
          onRemove={() => applyFields(otherFields)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: "row", marginVertical: -spacing.xs, marginRight: -spacing.md },
});
