import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

export interface DiscardDialogProps {
  isVisible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

interface DiscardGuard {
  /** For `DiscardDialog`. */
  dialogProps: DiscardDialogProps;
  /** Call it after a save or a delete, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved changes is left by Close, Back or the swipe gesture. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    dialogProps: {
      isVisible: blockedAction !== null,
      onDiscard() {
        setBlockedAction(null);
        if (blockedAction !== null) navigation.dispatch(blockedAction);
      },
      onKeepEditing: () => setBlockedAction(null),
    },
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
