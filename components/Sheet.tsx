import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../constants/theme";
import { useBackHandler } from "../hooks/useBackHandler";
import { useIsScreenFocused } from "../hooks/useIsScreenFocused";
import { useModalOverlay } from "../hooks/useModalOverlay";
import { usePortalContent } from "../hooks/usePortalContent";
import { SheetOpenContext } from "../hooks/usePressGuard";
import { useScreenContextBridge } from "../hooks/useScreenContextBridge";
import { SheetContent, type SheetContentProps } from "./SheetContent";

interface SheetProps extends SheetContentProps {
  /** The sheet is also hidden while its screen is not focused. */
  isVisible: boolean;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close sheet"
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle are announced as sliders.
function SheetBackground({ style }: Pick<ViewProps, "style">): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** One presentation of a sheet, from opening to closing. */
function SheetPresentation({ isVisible, onDismiss, ...contentProps }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(false);
  const insets = useSafeAreaInsets();
  const wrapInScreenContexts = useScreenContextBridge();
  const content = usePortalContent(
    wrapInScreenContexts(<SheetContent {...contentProps} onDismiss={onDismiss} />),
    isVisible,
  );
  useBackHandler(isVisible, onDismiss);
  useModalOverlay(isVisible);

  useLayoutEffect(() => {
    if (!isVisible) return;
    const modal = modalRef.current;
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      if (!isOpenRef.current) return;
      isOpenRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isVisible]);

  // BottomSheetModal ignores `dismiss` until its opening animation has begun, and opens regardless.
  function dismissIfHidden(snapIndex: number): void {
    if (snapIndex >= 0 && !isOpenRef.current) modalRef.current?.dismiss();
  }

  function handleModalDismiss(): void {
    if (!isOpenRef.current) return;
    isOpenRef.current = false;
    onDismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={dismissIfHidden}
      onDismiss={handleModalDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetOpenContext value={isOpenRef}>{content}</SheetOpenContext>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is sized to its content. The content is mounted anew each time it opens. */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement | null {
  const isShown = useIsScreenFocused() && isVisible;
  // BottomSheetModal cannot be presented while it is closing, so each opening gets its own instance.
  const [presentation, setPresentation] = useState({ isShown, count: isShown ? 1 : 0 });
  if (presentation.isShown !== isShown) {
    setPresentation({ isShown, count: presentation.count + (isShown ? 1 : 0) });
  }
  if (presentation.count === 0) return null;
  return <SheetPresentation key={presentation.count} {...props} isVisible={isShown} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
});
