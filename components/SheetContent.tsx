import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, TextInput, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../constants/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { useToastClearance } from "../hooks/useToast";
import { AppText } from "./AppText";

/** Keeps a field's label in view when the field is scrolled to the top. */
const FIELD_LABEL_HEIGHT = 40;

export interface SheetContentProps {
  /** Also the accessible name. */
  title: string;
  /** Replaces the title text. */
  header?: ReactNode;
  /** Stays in view under the scrolling content, except at large text sizes, where it would cover most of it. */
  footer?: ReactNode;
  /** Called on a swipe down, a tap outside or Back, and not when `isVisible` becomes false. Must hide the sheet. */
  onDismiss: () => void;
  children: ReactNode;
}

export function SheetContent({
  title,
  header,
  footer,
  onDismiss,
  children,
}: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const bodyRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const reserveToastSpace = useToastClearance();
  const isFooterPinned = !useIsLargeText() && Boolean(footer);
  useAnnouncement(title);

  // The keyboard shortens a tall sheet, which can leave the focused field under the footer.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (bodyRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_HEIGHT) });
      });
    });
    return () => subscription.remove();
  }, []);

  function handleFooterLayout(event: LayoutChangeEvent): void {
    setFooterHeight(event.nativeEvent.layout.height);
    reserveToastSpace(event);
  }

  const bottomPadding = isFooterPinned ? footerHeight + spacing.xs : insets.bottom + spacing.lg;
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={styles.container}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View ref={bodyRef} collapsable={false} style={[styles.body, { paddingBottom: bottomPadding }]}>
          {header ?? (
            <AppText role="heading" variant="title" color={colors.heading}>
              {title}
            </AppText>
          )}
          {children}
          {!isFooterPinned && footer}
        </View>
      </BottomSheetScrollView>
      {isFooterPinned && (
        <View
          onLayout={handleFooterLayout}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  body: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  // Overlays the scroll view, because the sheet takes its height from the scrolling content alone.
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
});
