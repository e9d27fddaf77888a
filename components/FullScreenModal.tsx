import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

import { Screen } from "./Screen";

interface FullScreenModalProps {
  /** The accessible name. */
  title: string;
  /** Called on Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A `Screen` that slides over the current one without a route. It is open while mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactElement {
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen>{children}</Screen>
    </Modal>
  );
}
