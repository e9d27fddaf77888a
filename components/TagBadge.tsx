import type { ReactElement } from "react";

import type { CaptureTag } from "../types/records";
import { Badge } from "./Badge";

export const TAG_LABELS: Record<CaptureTag, string> = { before: "Before", after: "After" };

export function TagBadge({ tag }: { tag: CaptureTag }): ReactElement {
  return <Badge label={TAG_LABELS[tag]} variant={tag === "after" ? "primary" : "outline"} />;
}
