import type { ReactElement } from "react";

import { Notice } from "../../components/Notice";
import { VERIFY_RESULT_STYLES } from "../../components/verifyResultStyles";
import { TAG_LABELS } from "../../constants/messages";
import type { Capture, CaptureTag } from "../../types/records";

interface PhotoNoticeProps {
  side: CaptureTag;
  photo: Capture | undefined;
  isDeleted: boolean;
}

/** Says why a side's photo cannot be shown. Renders nothing if it can. */
export function PhotoNotice({ side, photo, isDeleted }: PhotoNoticeProps): ReactElement | null {
  const subject = `The ${TAG_LABELS[side]} photo`;
  if (isDeleted) return <Notice tone="warning" message={`${subject} was deleted. Choose another one.`} />;
  if (photo?.lastVerify !== "missing") return null;
  return (
    <Notice
      {...VERIFY_RESULT_STYLES.missing}
      message={`${subject}’s file is missing. Choose another photo to export an image.`}
    />
  );
}
