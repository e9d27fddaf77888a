import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../constants/theme";
import type { PressHandler } from "../hooks/usePressGuard";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row, or to the radio mark; null shows nothing. */
  trailing?: ReactNode;
  /** Colors the icon and the title, and omits the chevron: "Add a field", "Delete project". */
  actionColor?: string;
  onPress?: PressHandler;
  /** With `isChecked`; the default is "radio". */
  role?: "radio" | "checkbox" | "switch";
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Omits the horizontal padding, for a row directly in a sheet or in padded content. */
  isFlush?: boolean;
}

function renderDefaultTrailing({ onPress, isChecked, actionColor }: ListRowProps): ReactNode {
  if (isChecked === true) return <Icon name="check-circle" color={colors.primary} />;
  if (isChecked === false) return <Icon name="circle-outline" />;
  return onPress && !actionColor ? <Icon name="chevron-right" /> : null;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, trailing, actionColor, onPress, isChecked, isDisabled, isFlush } =
    props;
  const style = [styles.row, !isFlush && styles.padded];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={actionColor} />)}
      <View style={styles.texts}>
        <AppText variant={actionColor ? "heading" : "body"} color={actionColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color={colors.secondaryText}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? renderDefaultTrailing(props) : trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? "button" : (props.role ?? "radio")}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  padded: { paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
});
