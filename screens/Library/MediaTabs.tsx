import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";
import type { CaptureKind } from "../../types/records";

const TABS: readonly { label: string; kind: CaptureKind | undefined }[] = [
  { label: "All", kind: undefined },
  { label: "Photos", kind: "photo" },
  { label: "Videos", kind: "video" },
];

interface MediaTabsProps {
  /** Undefined for both kinds. */
  selectedKind: CaptureKind | undefined;
  onSelect: (kind: CaptureKind | undefined) => void;
}

export function MediaTabs({ selectedKind, onSelect }: MediaTabsProps): ReactElement {
  return (
    <View role="tablist" aria-label="Media type" style={styles.tabs}>
      {TABS.map(({ label, kind }) => {
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(kind)}
            style={styles.tab}
          >
            <AppText
              variant={isSelected ? "labelStrong" : "label"}
              color={isSelected ? colors.primary : colors.secondaryText}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row" },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  indicator: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
