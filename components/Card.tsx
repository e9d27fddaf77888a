import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, MIN_TOUCH_SIZE, radii, spacing } from "../constants/theme";
import type { PressHandler } from "../hooks/usePressGuard";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";

interface CardProps {
  title?: string;
  /** A text button at the right of the title strip. */
  action?: { label: string; onPress: PressHandler; accessibilityLabel?: string };
  /** Other content for the right of the title strip. */
  trailing?: ReactNode;
  /** Pads the content and spaces its children. Otherwise the children are rows, with a rule between them. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function insertRules(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <View style={styles.rule} />}
      {child}
    </Fragment>
  ));
}

export function Card({
  title,
  action,
  trailing,
  isPadded = false,
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleStrip}>
          <AppText role="heading" variant="heading" color={colors.heading} style={styles.title}>
            {title}
          </AppText>
          {action && <AppButton {...action} variant="text" isCompact style={styles.action} />}
          {trailing}
        </View>
      )}
      {isPadded ? <View style={styles.paddedContent}>{children}</View> : insertRules(children)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleStrip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.titleStrip,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: { flexShrink: 1, marginRight: -spacing.md },
  paddedContent: { padding: spacing.lg, gap: spacing.md },
  rule: { height: 1, backgroundColor: colors.border },
});
