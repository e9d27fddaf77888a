import type { ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { CountTable } from "../../components/CountTable";
import { FileDeliveryDialogs } from "../../components/FileDeliveryDialogs";
import { ProgressDialog } from "../../components/ProgressDialog";
import { MismatchDialog, StagingErrorDialog } from "../../components/ShareCapturesSheet/ShareDialogs";
import { VERIFY_RESULT_STYLES } from "../../components/verifyResultStyles";
import { VERIFY_RESULT_LABELS } from "../../domain/integrity";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { InsufficientSpaceError } from "../../services/freeSpace";
import { CompositeSheet } from "./CompositeSheet";
import type { CompositeExport } from "./useCompositeExport";

const FAILURE_TITLE = "Couldn’t create the image";

/** Every step of `useCompositeExport`, through to sharing or saving the image. */
export function CompositeDialogs({ compositeExport }: { compositeExport: CompositeExport }): ReactElement {
  const { step, endExport, progress, cancelTask, mismatchWarning } = compositeExport;
  const delivery = useFileDelivery();

  return (
    <>
      <ProgressDialog
        title={step.name === "verifying" ? "Checking fingerprints" : "Creating the image"}
        progress={progress}
        onCancel={cancelTask}
      />
      {mismatchWarning && <MismatchDialog actionLabel="Export" warning={mismatchWarning} />}
      {step.name === "missing" && <MissingFilesDialog fileNames={step.fileNames} onClose={endExport} />}
      {step.name === "failed" && <FailureDialog error={step.error} onClose={endExport} />}
      {step.name === "ready" && (
        <CompositeSheet
          file={step.file}
          onDeliver={(action) => {
            endExport();
            return delivery.deliverFiles(action, [step.file]);
          }}
          onClose={endExport}
        />
      )}
      <FileDeliveryDialogs delivery={delivery} />
    </>
  );
}

function MissingFilesDialog({
  fileNames,
  onClose,
}: {
  fileNames: string[];
  onClose: () => void;
}): ReactElement {
  return (
    <AppDialog
      isVisible
      {...VERIFY_RESULT_STYLES.missing}
      title={FAILURE_TITLE}
      message="It needs the files of both photos. Choose another photo and try again."
      onDismiss={onClose}
      actions={<AppButton label="Close" onPress={onClose} />}
    >
      <CountTable
        rows={[
          {
            ...VERIFY_RESULT_STYLES.missing,
            label: VERIFY_RESULT_LABELS.missing,
            count: fileNames.length,
            fileNames,
          },
        ]}
      />
    </AppDialog>
  );
}

function FailureDialog({ error, onClose }: { error: unknown; onClose: () => void }): ReactElement {
  if (error instanceof InsufficientSpaceError) return <StagingErrorDialog error={error} onClose={onClose} />;
  return (
    <AppDialog
      isVisible
      icon="image-broken-variant"
      tone="error"
      title={FAILURE_TITLE}
      message="One of the photos may be damaged. Try again, or choose another photo."
      onDismiss={onClose}
      actions={<AppButton label="Close" onPress={onClose} />}
    />
  );
}
