import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../constants/theme";
import type { DetailsForm } from "../hooks/useDetailsForm";
import { NoteField } from "./NoteField";
import { TagControl } from "./TagControl";
import { WorkFieldList } from "./WorkFieldList";

/** The fields that the camera's "Add details" and Capture Detail's "Edit details" share. */
export function CaptureDetailsForm({ form }: { form: DetailsForm }): ReactElement {
  return (
    <View style={styles.form}>
      <TagControl value={form.tag} onChange={form.setTag} />
      <WorkFieldList form={form.workFields} />
      <NoteField value={form.note} onChangeText={form.setNote} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
