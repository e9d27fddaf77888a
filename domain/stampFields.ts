import type { StampField } from "../types/records";

/** Returns a copy of `stampFields` with or without "location". */
export function setLocationShown(stampFields: readonly StampField[], isShown: boolean): StampField[] {
  const otherFields = stampFields.filter((field) => field !== "location");
  return isShown ? [...otherFields, "location"] : otherFields;
}
