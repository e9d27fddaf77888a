import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_NOTE_LENGTH } from "../constants/limits";
import { spacing } from "../constants/theme";
import { trimToNull } from "../domain/text";
import type { CaptureEdit } from "../store/editThunks";
import type { Capture, CaptureTag } from "../types/records";
import { SegmentedControl } from "./SegmentedControl";
import { TAG_LABELS } from "./TagBadge";
import { TextField } from "./TextField";

export interface CaptureDetailsValues {
  tag: CaptureTag | null;
  note: string;
}

const TAG_OPTIONS: readonly { value: CaptureTag | null; label: string }[] = [
  { value: null, label: "No tag" },
  { value: "before", label: TAG_LABELS.before },
  { value: "after", label: TAG_LABELS.after },
];

export function getDetailsValues({ tag, note }: Capture): CaptureDetailsValues {
  return { tag, note: note ?? "" };
}

export function hasDetailsChanges(capture: Capture, { tag, note }: CaptureDetailsValues): boolean {
  return tag !== capture.tag || trimToNull(note) !== capture.note;
}

export function toCaptureEdit({ tag, note }: CaptureDetailsValues): CaptureEdit {
  return { tag, note };
}

interface CaptureDetailsFormProps {
  values: CaptureDetailsValues;
  onChange: (values: CaptureDetailsValues) => void;
}

/** The fields that the camera's "Add details" and Capture Detail's "Edit details" share. */
export function CaptureDetailsForm({ values, onChange }: CaptureDetailsFormProps): ReactElement {
  return (
    <View style={styles.form}>
      <SegmentedControl
        label="Before/After tag"
        options={TAG_OPTIONS}
        value={values.tag}
        onChange={(tag) => onChange({ ...values, tag })}
      />
      <TextField
        label="Note"
        placeholder="Appears in reports"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={values.note}
        onChangeText={(note) => onChange({ ...values, note })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
