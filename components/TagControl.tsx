import type { ReactElement } from "react";

import { TAG_LABELS } from "../constants/messages";
import type { CaptureTag } from "../types/records";
import { SegmentedControl } from "./SegmentedControl";

export const NO_TAG_LABEL = "No tag";

const TAG_OPTIONS: readonly { value: CaptureTag | null; label: string }[] = [
  { value: null, label: NO_TAG_LABEL },
  { value: "before", label: TAG_LABELS.before },
  { value: "after", label: TAG_LABELS.after },
];

interface TagControlProps {
  /** Undefined selects no option. */
  value: CaptureTag | null | undefined;
  onChange: (tag: CaptureTag | null) => void;
}

export function TagControl({ value, onChange }: TagControlProps): ReactElement {
  return (
    <SegmentedControl label="Before/After tag" options={TAG_OPTIONS} value={value} onChange={onChange} />
  );
}
