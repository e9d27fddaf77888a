import type { ReactElement } from "react";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { sumEstimatedBytes } from "../../domain/archive/parts";
import { formatByteSize, formatCount } from "../../domain/text";
import type { PendingConfirmation } from "../../hooks/useConfirmation";
import type { ArchivePart } from "../../types/archive";
import { EXPORT_LABELS } from "./exportLabels";

export function PartsDialog({
  confirmation,
}: {
  confirmation: PendingConfirmation<ArchivePart[]>;
}): ReactElement {
  const parts = confirmation.details;
  const partCountText = formatCount(parts.length, "part");
  return (
    <ConfirmDialog
      isVisible
      icon={EXPORT_LABELS.zip.icon}
      title={`This archive needs ${partCountText}`}
      message={`These captures take about ${formatByteSize(sumEstimatedBytes(parts))} and don’t fit in one ZIP. Each part opens on its own. Keep all of them for a full copy.`}
      confirmLabel={`Create ${partCountText}`}
      onConfirm={confirmation.confirm}
      onCancel={confirmation.cancel}
    />
  );
}
