import type { ReactElement } from "react";

import { TAG_LABELS } from "../constants/messages";
import type { CaptureTag } from "../types/records";
import { Badge } from "./Badge";

export function TagBadge({ tag }: { tag: CaptureTag }): ReactElement {
  return <Badge label={TAG_LABELS[tag]} variant={tag === "after" ? "primary" : "outline"} />;
}
