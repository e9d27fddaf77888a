import type { ReactElement } from "react";

import { Chip } from "./Chip";

/** Shows that `useProblemFilter` is active, and clears it. */
export function ProblemFilterChip({ onClear }: { onClear: () => void }): ReactElement {
  return <Chip label="Needs a look" trailing="remove" isSelected onPress={onClear} />;
}
