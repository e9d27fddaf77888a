import type { ReactElement } from "react";

import { VERIFY_RESULT_LABELS } from "../../domain/integrity";
import { formatDuration } from "../../domain/text";
import type { Capture } from "../../types/records";
import { Badge } from "../Badge";
import { TagBadge } from "../TagBadge";
import { VERIFY_RESULT_STYLES } from "../verifyResultStyles";

interface CaptureBadgesProps {
  capture: Capture;
  /** False over a thumbnail, whose own caption says that the file is missing. */
  hasMissingBadge?: boolean;
}

/** The marks of a capture in a list: video duration, tag, and a mismatch or a missing file. */
export function CaptureBadges({ capture, hasMissingBadge = true }: CaptureBadgesProps): ReactElement {
  const { kind, durationMs, tag, lastVerify } = capture;
  return (
    <>
      {kind === "video" && (
        <Badge
          variant="dark"
          icon="play"
          label={durationMs === null ? "Video" : formatDuration(durationMs)}
        />
      )}
      {tag && <TagBadge tag={tag} />}
      {(lastVerify === "mismatch" || (lastVerify === "missing" && hasMissingBadge)) && (
        <Badge
          variant={lastVerify === "mismatch" ? "error" : "warning"}
          icon={VERIFY_RESULT_STYLES[lastVerify].icon}
          label={VERIFY_RESULT_LABELS[lastVerify]}
        />
      )}
    </>
  );
}
