import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector, useAppStore } from "../../hooks/useAppStore";
import type { RootStackParamList } from "../../navigation/routes";
import { refreshAvailability } from "../../store/availabilityThunks";
import { selectCaptureById } from "../../store/capturesSlice";
import { selectInitialSelection } from "../../store/compareSelectors";
import type { Capture, CaptureTag } from "../../types/records";

/** A side is undefined if it has not been chosen or its capture has been deleted. */
export type SelectedPhotos = Record<CaptureTag, Capture | undefined>;

interface PairSelectionControls {
  photos: SelectedPhotos;
  isDeleted: (side: CaptureTag) => boolean;
  choosePhoto: (side: CaptureTag, captureId: string) => void;
  swapPhotos: () => void;
}

/** Selects the capture, and keeps its "missing" result current. */
function usePhoto(captureId: string | null): Capture | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (captureId !== null) void dispatch(refreshAvailability(captureId));
  }, [captureId, dispatch]);
  return useAppSelector((state) => (captureId === null ? undefined : selectCaptureById(state, captureId)));
}

export function usePairSelection(params: RootStackParamList["Compare"]): PairSelectionControls {
  const store = useAppStore();
  const [selection, setSelection] = useState(() => selectInitialSelection(store.getState(), params));
  const photos = { before: usePhoto(selection.before), after: usePhoto(selection.after) };

  return {
    photos,
    isDeleted: (side) => selection[side] !== null && photos[side] === undefined,
    choosePhoto: (side, captureId) => setSelection({ ...selection, [side]: captureId }),
    swapPhotos: () => setSelection({ before: selection.after, after: selection.before }),
  };
}
