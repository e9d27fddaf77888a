import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { Footnote } from "../../components/Footnote";
import { spacing } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";
import type { StampField } from "../../types/records";
import { StampPreview } from "./StampPreview";

const FIELD_OPTIONS: readonly { field: StampField; label: string }[] = [
  { field: "dateTime", label: "Date and time" },
  { field: "location", label: "Location" },
  { field: "project", label: "Project" },
  { field: "preset", label: "Preset" },
  { field: "note", label: "Note" },
  { field: "workFields", label: "Work fields" },
  { field: "hash", label: "Fingerprint" },
];

export function StampCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { stampFields } = useAppSelector(selectSettings);

  function toggleField(field: StampField): void {
    const otherFields = stampFields.filter((otherField) => otherField !== field);
    dispatch(
      settingsChanged({ stampFields: stampFields.includes(field) ? otherFields : [...otherFields, field] }),
    );
  }

  return (
    <Card title="Stamp" isPadded>
      <StampPreview />
      <View role="group" aria-label="Shown on the stamp" style={styles.chips}>
        {FIELD_OPTIONS.map(({ field, label }) => (
          <Chip
            key={field}
            role="checkbox"
            label={label}
            isSelected={stampFields.includes(field)}
            onPress={() => toggleField(field)}
          />
        ))}
      </View>
      <Footnote text="The stamp is drawn on shared copies and reports. Your originals are never changed." />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginVertical: -spacing.xs },
});
