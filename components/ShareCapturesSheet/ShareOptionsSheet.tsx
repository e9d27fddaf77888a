import { useState, type ReactElement } from "react";
import { shallowEqual } from "react-redux";

import { formatMediaCounts } from "../../domain/sharing";
import { setLocationShown } from "../../domain/stampFields";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { selectSettings } from "../../store/settingsSlice";
import type { PhotoVariant, ShareAction, ShareOptions } from "../../types/sharing";
import { AppButton } from "../AppButton";
import { Notice } from "../Notice";
import { Sheet } from "../Sheet";
import { SwitchRow } from "../SwitchRow";
import { ACTION_LABELS } from "./actionLabels";
import { PhotoVariantPicker } from "./PhotoVariantPicker";

const SUBMIT_BUTTONS = {
  share: { label: "Share", icon: "share-variant-outline" },
  save: { label: "Save to device", icon: "tray-arrow-down" },
} as const;

interface ShareOptionsSheetProps {
  isVisible: boolean;
  captureIds: readonly string[];
  action: ShareAction;
  onSubmit: (options: ShareOptions) => Promise<void>;
  onDismiss: () => void;
}

export function ShareOptionsSheet({
  isVisible,
  captureIds,
  action,
  onSubmit,
  onDismiss,
}: ShareOptionsSheetProps): ReactElement {
  const captures = useAppSelector((state) => selectCapturesByIds(state, captureIds), shallowEqual);
  const defaultStampFields = useAppSelector((state) => selectSettings(state).stampFields);
  const [stampFields, setStampFields] = useState(defaultStampFields);
  const [photoVariant, setPhotoVariant] = useState<PhotoVariant>("stamped");

  const photos = captures.filter(({ kind }) => kind === "photo");
  const previewPhoto = photos.find(({ lastVerify }) => lastVerify !== "missing") ?? photos[0];

  return (
    <Sheet
      isVisible={isVisible}
      title={`${ACTION_LABELS[action]} ${formatMediaCounts(captures)}`}
      onDismiss={onDismiss}
      footer={
        <AppButton
          {...SUBMIT_BUTTONS[action]}
          onPress={() => onSubmit({ action, photoVariant, stampFields })}
        />
      }
    >
      {previewPhoto && (
        <>
          <PhotoVariantPicker
            photo={previewPhoto}
            stampFields={stampFields}
            value={photoVariant}
            onChange={setPhotoVariant}
          />
          <SwitchRow
            isFlush
            title="Show location on the stamp"
            isDisabled={photoVariant === "original"}
            value={stampFields.includes("location")}
            onValueChange={(isShown) => setStampFields(setLocationShown(stampFields, isShown))}
          />
        </>
      )}
      {photos.length < captures.length && (
        <Notice icon="video-outline" message="Videos go as they were recorded, with no stamp." />
      )}
    </Sheet>
  );
}
