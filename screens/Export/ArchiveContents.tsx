import { memo, type ReactElement } from "react";

import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { formatMediaCounts } from "../../domain/sharing";
import { formatByteSize } from "../../domain/text";
import type { Capture } from "../../types/records";

export const ArchiveContents = memo(function ArchiveContents({
  captures,
}: {
  captures: readonly Capture[];
}): ReactElement {
  const sizeBytes = captures.reduce((total, capture) => total + capture.sizeBytes, 0);
  const hasLocations = captures.some(({ location }) => location !== null);
  return (
    <>
      {hasLocations && (
        <Notice
          icon="map-marker-outline"
          message="The archive lists where each capture was taken, even if location is off the stamp."
        />
      )}
      <Card title="In the archive">
        <ListRow
          icon="image-multiple-outline"
          title="Originals, without stamps"
          subtitle={`${formatMediaCounts(captures)} · ${formatByteSize(sizeBytes)}`}
        />
        <ListRow
          icon="table"
          title="captures.csv"
          subtitle="Details, locations and fingerprints, for Excel"
        />
        <ListRow
          icon="code-json"
          title="captures.json"
          subtitle="The same, plus projects, presets and pairs"
        />
      </Card>
    </>
  );
});
