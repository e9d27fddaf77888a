import type { ReactElement } from "react";

import type { WorkFieldForm } from "../hooks/useWorkFieldForm";
import { WorkFieldInput } from "./WorkFieldInput";

/** Renders one input for each field, spaced by the parent's gap. */
export function WorkFieldList({ form }: { form: WorkFieldForm }): ReactElement {
  return (
    <>
      {form.rows.map(({ field, value, error }) => (
        <WorkFieldInput
          key={field.key}
          field={field}
          value={value}
          error={error}
          onChange={(text) => form.setValue(field, text)}
        />
      ))}
    </>
  );
}
