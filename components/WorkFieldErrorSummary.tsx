import type { ReactElement } from "react";

import { colors } from "../constants/theme";
import type { WorkFieldForm } from "../hooks/useWorkFieldForm";
import { AppText } from "./AppText";

/** Belongs above the save button, because the invalid field may be scrolled out of view. */
export function WorkFieldErrorSummary({ form }: { form: WorkFieldForm }): ReactElement | null {
  const invalidRow = form.rows.find(({ error }) => error !== null);
  if (invalidRow === undefined) return null;
  return (
    <AppText variant="label" color={colors.error}>
      {`Correct “${invalidRow.field.label}” to save.`}
    </AppText>
  );
}
