import type { ReactElement } from "react";

import { createFileRow, getResultHeading } from "../../components/countRows";
import { CountTable } from "../../components/CountTable";
import { FileDeliveryDialogs } from "../../components/FileDeliveryDialogs";
import { MessageDialog } from "../../components/MessageDialog";
import { MismatchDialog } from "../../components/MismatchDialog";
import { ProgressDialog } from "../../components/ProgressDialog";
import { StagingErrorDialog } from "../../components/StagingErrorDialog";
import { VERIFY_RESULT_STYLES } from "../../components/verifyResultStyles";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { CompositeSheet } from "./CompositeSheet";
import type { CompositeExport } from "./useCompositeExport";

const FAILURE_TITLE = "Couldn’t create the image";
const RENDER_FAILURE = {
  icon: "image-broken-variant",
  title: FAILURE_TITLE,
  message: "One of the photos may be damaged. Try again, or choose another photo.",
} as const;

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
      {step.name === "missing" && (
        <MessageDialog
          {...VERIFY_RESULT_STYLES.missing}
          title={FAILURE_TITLE}
          message="It needs the files of both photos. Choose another photo and try again."
          onClose={endExport}
        >
          <CountTable rows={[createFileRow(getResultHeading("missing"), step.captures)]} />
        </MessageDialog>
      )}
      {step.name === "failed" && (
        <StagingErrorDialog error={step.error} fallback={RENDER_FAILURE} onClose={endExport} />
      )}
      {step.name === "ready" && (
        <CompositeSheet
          file={step.file}
          onDeliver={(action) => {
            endExport();
            return delivery.deliverMedia(action, [step.file]);
          }}
          onClose={endExport}
        />
      )}
      <FileDeliveryDialogs delivery={delivery} />
    </>
  );
}
