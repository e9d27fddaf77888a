import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { Icon, type IconName } from "../../components/Icon";
import { describeSpaceError } from "../../components/StagingErrorDialog";
import { radii, spacing } from "../../constants/theme";
import { TONE_COLORS, type Tone } from "../../constants/tones";
import { InsufficientSpaceError } from "../../services/freeSpace";
import { EXPORT_LABELS } from "./exportLabels";
import { ExportSummary } from "./ExportSummary";
import { StatusLayout } from "./StatusLayout";
import type { StoppedStep } from "./useExportFlow";

interface StoppedViewProps {
  step: StoppedStep;
  isStarting: boolean;
  onRetry: () => Promise<void>;
  onShowOptions: () => void;
}

interface StopDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Null if trying again would have the same result. */
  retryLabel: string | null;
}

function describeStop(step: StoppedStep): StopDescription {
  const { noun } = EXPORT_LABELS[step.request.type];
  if (step.name === "cancelled") {
    return {
      icon: "stop-circle-outline",
      tone: "info",
      title: "Export canceled",
      message: `No ${noun} was made. Your captures are unchanged.`,
      retryLabel: "Start again",
    };
  }
  if (step.name === "allSkipped") {
    return {
      icon: "file-question-outline",
      tone: "warning",
      title: "No files to export",
      message: `Every selected file is missing or can’t be opened, so no ${noun} was made. Choose other captures.`,
      retryLabel: null,
    };
  }
  if (step.error instanceof InsufficientSpaceError) {
    const advice = "Free up some space, delete a recent export or choose fewer captures.";
    return { ...describeSpaceError(step.error, advice), tone: "error", retryLabel: "Retry" };
  }
  return {
    icon: "alert-circle-outline",
    tone: "error",
    title: `Couldn’t create the ${noun}`,
    message: "Your captures are unchanged, and no unfinished file was kept. Please try again.",
    retryLabel: "Retry",
  };
}

/** An export that ended without a file. */
export function StoppedView({ step, isStarting, onRetry, onShowOptions }: StoppedViewProps): ReactElement {
  const { icon, tone, title, message, retryLabel } = describeStop(step);
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <StatusLayout
      picture={
        <View style={[styles.iconCircle, { backgroundColor: container }]}>
          <Icon name={icon} size={44} color={foreground} />
        </View>
      }
      title={title}
      message={message}
      actions={
        <>
          {retryLabel !== null && <AppButton label={retryLabel} isLoading={isStarting} onPress={onRetry} />}
          <AppButton
            label="Back to options"
            variant={retryLabel === null ? "primary" : "tonal"}
            isDisabled={isStarting}
            onPress={onShowOptions}
          />
        </>
      }
    >
      {step.name === "allSkipped" && <ExportSummary output={step.output} />}
    </StatusLayout>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: 88,
    height: 88,
    marginTop: spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
