import type { Capture, CaptureTag, LabeledValues, Project, WorkFieldDef } from "../types/records";

/** Returns the value that all `items` have, or undefined if they differ or there are none. */
export function getCommonValue<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Value | undefined {
  const values = new Set(items.map(getValue));
  return values.size === 1 ? [...values][0] : undefined;
}

/** The details that a bulk edit starts from. An undefined value differs between the captures. */
export interface CommonDetails {
  tag: CaptureTag | null | undefined;
  note: string | null | undefined;
  /** The work fields of the captures' projects. A key can occur more than once. */
  fieldDefinitions: WorkFieldDef[];
  /** Every field that any capture has, with an empty value where they differ. */
  values: LabeledValues;
}

export function getCommonDetails(captures: readonly Capture[], projects: readonly Project[]): CommonDetails {
  const projectIds = new Set(captures.map(({ projectId }) => projectId));
  const fieldLabels: Record<string, string> = {};
  for (const capture of captures) Object.assign(fieldLabels, capture.fieldLabels);
  const fieldValues = Object.fromEntries(
    Object.keys(fieldLabels).map((key) => [
      key,
      getCommonValue(captures, (capture) => capture.fieldValues[key]) ?? "",
    ]),
  );
  return {
    tag: getCommonValue(captures, ({ tag }) => tag),
    note: getCommonValue(captures, ({ note }) => note),
    fieldDefinitions: projects.filter(({ id }) => projectIds.has(id)).flatMap(({ workFields }) => workFields),
    values: { fieldValues, fieldLabels },
  };
}
