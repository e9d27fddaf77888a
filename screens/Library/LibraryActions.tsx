import type { ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { OverflowMenu, type MenuItem } from "../../components/OverflowMenu";
import { SearchToggle } from "../../components/SearchField";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { settingsChanged } from "../../store/settingsSlice";
import type { LibraryLayout } from "../../types/records";

interface LibraryActionsProps {
  layout: LibraryLayout;
  isSearchOpen: boolean;
  onToggleSearch: () => void;
  onSelect: () => void;
  onVerifyAll: () => Promise<void>;
}

/** At large text sizes Select is only in the menu, to leave room for the title. */
export function LibraryActions({
  layout,
  isSearchOpen,
  onToggleSearch,
  onSelect,
  onVerifyAll,
}: LibraryActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const nextLayout = layout === "grid" ? "timeline" : "grid";
  const menuItems: MenuItem[] = [
    { label: "Select", icon: "checkbox-marked-circle-outline", onPress: onSelect },
    { label: "Verify all", icon: "shield-search", onPress: onVerifyAll },
  ];

  return (
    <>
      <SearchToggle isOpen={isSearchOpen} onPress={onToggleSearch} />
      <AppIconButton
        icon={nextLayout === "grid" ? "view-grid-outline" : "view-agenda-outline"}
        label={`Show as ${nextLayout}`}
        onPress={() => dispatch(settingsChanged({ libraryLayout: nextLayout }))}
      />
      {!isLargeText && <AppButton label="Select" variant="text" isCompact onPress={onSelect} />}
      <OverflowMenu items={menuItems} />
    </>
  );
}
