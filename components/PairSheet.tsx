import { type ReactElement, useState } from "react";

import { MAX_PAIR_TITLE_LENGTH } from "../constants/limits";
import { findPair } from "../domain/pairs";
import { getLengthError } from "../domain/text";
import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { useDiscardConfirmation } from "../hooks/useDiscardConfirmation";
import { useToast } from "../hooks/useToast";
import { pairRemoved, selectPairs } from "../store/pairsSlice";
import { savePair } from "../store/pairThunks";
import { AppButton } from "./AppButton";
import { ConfirmDialog } from "./ConfirmDialog";
import { DiscardDialog } from "./DiscardDialog";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";

interface PairSheetProps {
  beforeId: string;
  afterId: string;
  onClose: () => void;
}

/** Saves two photos as a pair, or renames or deletes the pair that they already form. Open while mounted. */
export function PairSheet({ beforeId, afterId, onClose }: PairSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const savedPair = useAppSelector((state) => findPair(selectPairs(state), beforeId, afterId));
  const savedTitle = savedPair?.title ?? "";
  const [title, setTitle] = useState(savedTitle);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { requestClose, dialogProps } = useDiscardConfirmation(title.trim() !== savedTitle, onClose);
  const titleError = getLengthError(title, MAX_PAIR_TITLE_LENGTH);

  function submitPair(): void {
    if (titleError !== null) return;
    const pair = dispatch(savePair({ beforeId, afterId, title }));
    showToast(pair === null ? "The pair wasn’t saved, because one of its photos was deleted." : "Pair saved");
    onClose();
  }

  function deletePair(pairId: string): void {
    dispatch(pairRemoved(pairId));
    showToast("Pair deleted");
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={!dialogProps.isVisible && !isConfirmingDelete}
        title={savedPair ? "Edit pair" : "Save pair"}
        onDismiss={requestClose}
        footer={
          <>
            <AppButton label="Save" isDisabled={titleError !== null} onPress={submitPair} />
            {savedPair && (
              <AppButton
                label="Delete pair"
                variant="dangerText"
                onPress={() => setIsConfirmingDelete(true)}
              />
            )}
          </>
        }
      >
        <TextField
          label="Title"
          isOptional
          placeholder="For example, Sink wall"
          hint="Saved pairs are listed in the After photo’s project."
          value={title}
          error={titleError}
          characterLimit={MAX_PAIR_TITLE_LENGTH}
          returnKeyType="done"
          onChangeText={setTitle}
          onSubmitEditing={submitPair}
        />
      </Sheet>
      <DiscardDialog {...dialogProps} />
      {savedPair && (
        <ConfirmDialog
          isVisible={isConfirmingDelete}
          isDestructive
          icon="trash-can-outline"
          title="Delete this pair?"
          message="Both photos stay in your library."
          confirmLabel="Delete"
          onConfirm={() => deletePair(savedPair.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
