import { memo, type ReactElement } from "react";

import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { formatMediaCounts } from "../../domain/sharing";
import { formatByteSize } from "../../domain/text";
import type { Capture } from "../../types/records";

export const ArchiveContentsCard = memo(function ArchiveContentsCard({
  captures,
}: {
  captures: readonly Capture[];
}): ReactElement {
  const sizeBytes = captures.reduce((total, capture) => total + capture.sizeBytes, 0);
  return (
    <Card title="In the archive">
      <ListRow
        icon="image-multiple-outline"
        title="Originals, without stamps"
        subtitle={`${formatMediaCounts(captures)} · ${formatByteSize(sizeBytes)}`}
      />
      <ListRow icon="table" title="captures.csv" subtitle="Details and fingerprints, for Excel" />
      <ListRow
        icon="code-json"
        title="captures.json"
        subtitle="The full record, with locations, projects, presets and pairs"
      />
    </Card>
  );
});
