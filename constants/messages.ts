import type { CaptureTag } from "../types/records";

export const LOCAL_ONLY_NOTICE =
  "Your captures exist only on this phone. Uninstalling Chalkline erases them, so export a ZIP to keep a copy.";

export const TAG_LABELS: Record<CaptureTag, string> = { before: "Before", after: "After" };
