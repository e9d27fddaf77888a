import type { ReactElement } from "react";

import { MAX_NOTE_LENGTH } from "../constants/limits";
import { TextField } from "./TextField";

interface NoteFieldProps {
  value: string;
  onChangeText: (note: string) => void;
  placeholder?: string;
}

export function NoteField({
  placeholder = "Appears in reports",
  ...inputProps
}: NoteFieldProps): ReactElement {
  return (
    <TextField label="Note" placeholder={placeholder} multiline maxLength={MAX_NOTE_LENGTH} {...inputProps} />
  );
}
