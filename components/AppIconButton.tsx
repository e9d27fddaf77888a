import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, MIN_TOUCH_SIZE, radii, type Appearance } from "../constants/theme";
import type { PressHandler } from "../hooks/usePressGuard";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface AppIconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  appearance?: Appearance;
  /** Overrides the icon color of `appearance`. */
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  appearance = "light",
  color = appearance === "dark" ? colors.textOnDark : colors.text,
  isDisabled,
  style,
}: AppIconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      isOnDark={appearance === "dark"}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
