import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { colors } from "../constants/theme";
import { usePressGuard, type PressHandler } from "../hooks/usePressGuard";

type AccessibilityProps = Pick<
  PressableProps,
  | "role"
  | "aria-label"
  | "aria-checked"
  | "aria-selected"
  | "aria-busy"
  | "aria-expanded"
  | "accessibilityHint"
>;

interface TouchableProps extends AccessibilityProps {
  onPress: PressHandler;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** Selects a light ripple. */
  isOnDark?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a pressed state, a role (button by default) and the double-tap guard. */
export function Touchable({
  onPress,
  isDisabled = false,
  isOnDark = false,
  role = "button",
  style,
  children,
  ...touchableProps
}: TouchableProps): ReactElement {
  const handlePress = usePressGuard(onPress);
  return (
    <TouchableRipple
      {...touchableProps}
      role={role}
      borderless
      disabled={isDisabled}
      rippleColor={isOnDark ? colors.rippleOnDark : colors.ripple}
      onPress={handlePress}
      style={[style, isDisabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
