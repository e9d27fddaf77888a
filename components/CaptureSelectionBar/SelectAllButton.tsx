import type { ReactElement } from "react";

import type { CaptureSelection } from "../../domain/captureSelection";
import { formatInteger } from "../../domain/text";
import { useIsAllSelected } from "../../hooks/useCaptureSelection";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppButton } from "../AppButton";
import { AppIconButton } from "../AppIconButton";

/** "1,200 selected" */
export function formatSelectedCount(selectedCount: number): string {
  return `${formatInteger(selectedCount)} selected`;
}

/** An icon at large text sizes, where the label would leave no room for the bar's title. */
export function SelectAllButton({ selection }: { selection: CaptureSelection }): ReactElement {
  const isAllSelected = useIsAllSelected(selection);
  const label = isAllSelected ? "Deselect all" : "Select all";
  return useIsLargeText() ? (
    <AppIconButton
      icon={isAllSelected ? "select-off" : "select-all"}
      label={label}
      onPress={selection.toggleAll}
    />
  ) : (
    <AppButton label={label} variant="text" isCompact onPress={selection.toggleAll} />
  );
}
