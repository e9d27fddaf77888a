import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { AppButton } from "../../components/AppButton";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { FileDeliveryDialogs } from "../../components/FileDeliveryDialogs";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { formatByteSize, formatCount } from "../../domain/text";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import type { ExportOutput, ExportRequest } from "../../types/export";
import { EXPORT_LABELS, formatOutputSize } from "./exportLabels";
import { ExportPicture } from "./ExportPicture";
import { ExportSummary } from "./ExportSummary";
import { StatusLayout } from "./StatusLayout";
import { useReportPreview } from "./useReportPreview";

/** Below this window height the picture would push skipped and mismatched files out of view. */
const MIN_HEIGHT_FOR_PICTURE = 740;

interface ResultViewProps {
  request: ExportRequest;
  output: ExportOutput;
}

/** "Kitchen-Remodel_20270108.pdf · 16 pages · 4.9 MB" or "2 parts · 5.1 GB" */
function describeOutput({ files, pageCount }: ExportOutput): string {
  const fileNames = files.length === 1 ? files.map(({ fileName }) => fileName) : [];
  const pageCounts = pageCount === null ? [] : [formatCount(pageCount, "page")];
  return [...fileNames, ...pageCounts, formatOutputSize(files)].join(" · ");
}

export function ResultView({ request, output }: ResultViewProps): ReactElement {
  const delivery = useFileDelivery();
  const previewReport = useReportPreview();
  const { files } = output;
  const { noun, icon } = EXPORT_LABELS[request.type];
  const reportFile = request.type === "pdf" ? files[0] : undefined;
  const hasProblems = output.skippedIds.length + output.mismatchedIds.length > 0;
  const { height, fontScale } = useWindowDimensions();
  const isSpaceTight = height / fontScale < MIN_HEIGHT_FOR_PICTURE;
  return (
    <StatusLayout
      picture={!(hasProblems && isSpaceTight) && <ExportPicture request={request} />}
      title={`Your ${noun} is ready`}
      message={describeOutput(output)}
      actions={
        <>
          <AppButton label="Share" icon="share-variant-outline" onPress={() => delivery.shareFiles(files)} />
          <ButtonRow>
            {reportFile && (
              <AppButton label="Preview" variant="tonal" onPress={() => previewReport(reportFile)} />
            )}
            <AppButton
              label="Save to folder"
              variant="tonal"
              onPress={() => delivery.saveToPickedDirectory(files)}
            />
          </ButtonRow>
        </>
      }
    >
      <ExportSummary output={output} />
      {request.type === "zip" && (
        <Notice message="To keep a copy off this phone, share the archive or save it to a drive." />
      )}
      {files.length > 1 && (
        <Card title="Parts">
          {files.map((file, index) => (
            <ListRow
              key={file.fileName}
              icon={icon}
              title={`Share part ${index + 1} of ${files.length}`}
              subtitle={formatByteSize(file.sizeBytes)}
              onPress={() => delivery.shareFiles([file])}
            />
          ))}
        </Card>
      )}
      <FileDeliveryDialogs delivery={delivery} />
    </StatusLayout>
  );
}
