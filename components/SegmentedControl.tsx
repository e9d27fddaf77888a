import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../constants/theme";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  /** No segment is selected if this equals no option's value. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.heading : colors.secondaryText;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && !isLargeText && <Icon name={option.icon} size={18} color={color} />}
              <AppText
                variant={isSelected ? "labelStrong" : "label"}
                color={color}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.control, backgroundColor: colors.track },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.ripple}` },
  label: { flexShrink: 1, textAlign: "center" },
});
