import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { FileDeliveryDialogs } from "../../components/FileDeliveryDialogs";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { colors } from "../../constants/theme";
import { formatRelativeDateTime } from "../../domain/timestamps";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { useToast } from "../../hooks/useToast";
import { useToday } from "../../hooks/useToday";
import { tryOperation } from "../../services/tasks";
import { deleteExport } from "../../store/exportThunks";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { RecentExport } from "../../types/export";
import { EXPORT_LABELS, formatOutputSize } from "./exportLabels";
import { useRecentExports } from "./useRecentExports";
import { useReportPreview } from "./useReportPreview";

function getTitle({ files }: RecentExport): string {
  return files[0]?.fileName ?? "";
}

interface RecentExportActionsProps {
  recentExport: RecentExport;
  isOpen: boolean;
  onClose: () => void;
}

function RecentExportActions({ recentExport, isOpen, onClose }: RecentExportActionsProps): ReactElement {
  const { job, files } = recentExport;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const delivery = useFileDelivery();
  const previewReport = useReportPreview();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const reportFile = job.type === "pdf" ? files[0] : undefined;

  const closeAndRun = (action: () => unknown) => (): unknown => {
    onClose();
    return action();
  };

  async function deleteFiles(): Promise<void> {
    const isDeleted = await tryOperation(dispatch(deleteExport(job.id)));
    setIsConfirmingDelete(false);
    if (!isDeleted) showToast("The export couldn’t be deleted. Please try again.");
  }

  return (
    <>
      <Sheet isVisible={isOpen} title={getTitle(recentExport)} onDismiss={onClose}>
        <View>
          <ListRow
            isFlush
            icon="share-variant-outline"
            title="Share"
            trailing={null}
            onPress={closeAndRun(() => delivery.shareFiles(files))}
          />
          {reportFile && (
            <ListRow
              isFlush
              icon="eye-outline"
              title="Preview"
              trailing={null}
              onPress={closeAndRun(() => previewReport(reportFile))}
            />
          )}
          <ListRow
            isFlush
            icon="folder-download-outline"
            title="Save to folder"
            trailing={null}
            onPress={closeAndRun(() => delivery.saveToPickedDirectory(files))}
          />
          <ListRow
            isFlush
            icon="trash-can-outline"
            title="Delete export"
            actionColor={colors.error}
            onPress={closeAndRun(() => setIsConfirmingDelete(true))}
          />
        </View>
      </Sheet>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        isDestructive
        icon="trash-can-outline"
        title={`Delete this ${EXPORT_LABELS[job.type].noun}?`}
        message="Your captures stay, and so does any copy that you shared or saved."
        confirmLabel="Delete"
        onConfirm={deleteFiles}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <FileDeliveryDialogs delivery={delivery} />
    </>
  );
}

function RecentExportRow({ recentExport }: { recentExport: RecentExport }): ReactElement {
  const { job, files } = recentExport;
  const today = useToday();
  const timeFormat = useAppSelector(selectTimeFormat);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={EXPORT_LABELS[job.type].icon}
        title={getTitle(recentExport)}
        subtitle={`${formatRelativeDateTime(job.createdAt, today, timeFormat)} · ${formatOutputSize(files)}`}
        onPress={() => setIsOpen(true)}
      />
      <RecentExportActions recentExport={recentExport} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function RecentExports(): ReactElement | null {
  const recentExports = useRecentExports();
  if (recentExports.length === 0) return null;
  return (
    <Card title="Recent exports">
      {recentExports.map((recentExport) => (
        <RecentExportRow key={recentExport.job.id} recentExport={recentExport} />
      ))}
    </Card>
  );
}
