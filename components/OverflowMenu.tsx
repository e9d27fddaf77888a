import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { colors, MIN_TOUCH_SIZE, radii, spacing, type Appearance } from "../constants/theme";
import { useModalOverlay } from "../hooks/useModalOverlay";
import type { PressHandler } from "../hooks/usePressGuard";
import { AppIconButton } from "./AppIconButton";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OverflowMenuProps {
  items: readonly MenuItem[];
  appearance?: Appearance;
}

const TRANSPARENT_BACKDROP_THEME = { colors: { backdrop: "transparent" } };

/** The last action of a `ScreenBar`; the menu opens under the bar's right end. */
export function OverflowMenu({ items, appearance }: OverflowMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useModalOverlay(isOpen);

  function selectItem(item: MenuItem): unknown {
    setIsOpen(false);
    return item.onPress();
  }

  return (
    <>
      <AppIconButton
        icon="dots-vertical"
        label="More options"
        appearance={appearance}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel="Close menu"
            theme={TRANSPARENT_BACKDROP_THEME}
            style={styles.position}
            contentContainerStyle={styles.surface}
          >
            <View role="menu" aria-label="More options">
              {items.map((item) => (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  aria-label={item.label}
                  isDisabled={item.isDisabled}
                  onPress={() => selectItem(item)}
                  style={styles.item}
                >
                  <Icon name={item.icon} color={item.isDestructive ? colors.error : colors.secondaryText} />
                  <AppText color={item.isDestructive ? colors.error : colors.text} style={styles.label}>
                    {item.label}
                  </AppText>
                </Touchable>
              ))}
            </View>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: {
    justifyContent: "flex-start",
    alignItems: "flex-end",
    paddingTop: 52,
    paddingHorizontal: spacing.sm,
  },
  surface: {
    minWidth: 200,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
});
