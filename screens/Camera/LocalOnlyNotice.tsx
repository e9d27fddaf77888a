import { useState, type ReactElement } from "react";

import { LOCAL_ONLY_NOTICE } from "../../constants/messages";
import { ViewfinderNotice } from "./ViewfinderNotice";

/** The system prompts cover the welcome screen, so its warning is repeated until the user has read it. */
export function LocalOnlyNotice(): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <ViewfinderNotice
      icon="cellphone-lock"
      message={LOCAL_ONLY_NOTICE}
      action={{ label: "Got it", onPress: () => setIsDismissed(true) }}
    />
  );
}
