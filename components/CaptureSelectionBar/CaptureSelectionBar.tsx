import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { Keyboard } from "react-native";

import type { CaptureSelection } from "../../domain/captureSelection";
import { isValidPair } from "../../domain/pairs";
import { useAppStore } from "../../hooks/useAppStore";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useBatchVerification } from "../../hooks/useBatchVerification";
import { useIsSelecting, useSelectedCount } from "../../hooks/useCaptureSelection";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { OverflowMenu, type MenuItem } from "../OverflowMenu";
import { ScreenBar } from "../ScreenBar";
import { VerificationDialogs } from "../VerificationDialogs";
import { BulkEditSheet } from "./BulkEditSheet";
import { formatSelectedCount, SelectAllButton } from "./SelectAllButton";

interface CaptureSelectionBarProps extends ComponentProps<typeof ScreenBar> {
  selection: CaptureSelection;
  /** Called with the mismatched and missing captures when the user asks to see them after Verify. */
  onShowProblems: (captureIds: string[]) => void;
}

/** A `ScreenBar` that, during a selection, shows its count and its menu instead of the title and actions. */
export function CaptureSelectionBar({
  selection,
  onShowProblems,
  ...barProps
}: CaptureSelectionBarProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const isSelecting = useIsSelecting(selection);
  const selectedCount = useSelectedCount(selection);
  const verification = useBatchVerification();
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  useBackHandler(isSelecting, selection.end);

  // The keyboard of a search would cover the selection's footer.
  useEffect(() => {
    if (isSelecting) Keyboard.dismiss();
  }, [isSelecting]);

  function buildMenuItems(): MenuItem[] {
    const isEmpty = selectedCount === 0;
    const [first, second] =
      selectedCount === 2 ? selectCapturesByIds(store.getState(), selection.getIds()) : [];
    return [
      {
        label: "Verify",
        icon: "shield-search",
        isDisabled: isEmpty,
        onPress: () => verification.start(selection.getIds()),
      },
      {
        label: "Edit details",
        icon: "pencil-outline",
        isDisabled: isEmpty,
        onPress: () => setEditedIds(selection.getIds()),
      },
      {
        label: "Compare two photos",
        icon: "compare",
        isDisabled: !(first && second && isValidPair(first, second)),
        onPress: () => navigation.navigate("Compare", { beforeId: second?.id, afterId: first?.id }),
      },
    ];
  }

  function showProblems(captureIds: string[]): void {
    selection.end();
    onShowProblems(captureIds);
  }

  return (
    <>
      {isSelecting ? (
        <ScreenBar
          title={formatSelectedCount(selectedCount)}
          leading="close"
          onLeadingPress={selection.end}
          actions={
            <>
              <SelectAllButton selection={selection} />
              <OverflowMenu items={buildMenuItems()} />
            </>
          }
        >
          {barProps.children}
        </ScreenBar>
      ) : (
        <ScreenBar {...barProps} />
      )}
      {editedIds && (
        <BulkEditSheet captureIds={editedIds} onEdited={selection.end} onClose={() => setEditedIds(null)} />
      )}
      <VerificationDialogs verification={verification} onShowProblems={showProblems} />
    </>
  );
}
