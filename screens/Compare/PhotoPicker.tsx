import { type ReactElement, useMemo } from "react";

import { CapturePicker } from "../../components/CapturePicker";
import { TAG_LABELS } from "../../constants/messages";
import { getOppositeSide } from "../../domain/pairs";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectPickerCaptures } from "../../store/compareSelectors";
import type { CaptureTag } from "../../types/records";
import type { SelectedPhotos } from "./usePairSelection";

interface PhotoPickerProps {
  side: CaptureTag;
  photos: SelectedPhotos;
  onPick: (captureId: string) => void;
  onClose: () => void;
}

/** Offers every photo but the opposite side's, those tagged for `side` first. Open while mounted. */
export function PhotoPicker({ side, photos, onPick, onClose }: PhotoPickerProps): ReactElement {
  const oppositePhoto = photos[getOppositeSide(side)];
  const oppositeId = oppositePhoto?.id;
  const captures = useAppSelector((state) => selectPickerCaptures(state, photos[side], oppositePhoto));

  const { captureIds, suggested } = useMemo(() => {
    const candidates = captures.filter(({ id, kind }) => kind === "photo" && id !== oppositeId);
    const taggedIds = candidates.filter(({ tag }) => tag === side).map(({ id }) => id);
    return {
      captureIds: candidates.map(({ id }) => id),
      suggested: { title: `Tagged ${TAG_LABELS[side]}`, captureIds: taggedIds },
    };
  }, [captures, oppositeId, side]);

  return (
    <CapturePicker
      mode="one"
      title={`Choose the ${TAG_LABELS[side]} photo`}
      captureIds={captureIds}
      suggested={suggested}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
