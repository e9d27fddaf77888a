import { Portal, PortalProvider } from "@gorhom/portal";
import { createContext, useContext, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Pressable, View } from "react-native";

const libraryMock = jest.requireActual("@gorhom/bottom-sheet/mock");

const DismissContext = createContext(() => {});
const ANIMATED_VALUE = { value: 0, get: () => 0 };

/**
 * The library's own mock always renders its content, inline. Like the real modal, this one renders it
 * through a portal, between `present` and `dismiss`.
 */
function BottomSheetModal({
  ref,
  children,
  backdropComponent: Backdrop,
  handleComponent: Handle,
  footerComponent: Footer,
  onChange,
  onDismiss,
}) {
  const [isPresented, setIsPresented] = useState(false);
  const wasPresented = useRef(false);
  const dismiss = () => setIsPresented(false);

  useImperativeHandle(
    ref,
    () => ({
      present: () => setIsPresented(true),
      dismiss,
      close: dismiss,
      forceClose: dismiss,
      expand: jest.fn(),
      collapse: jest.fn(),
      snapToIndex: jest.fn(),
    }),
    [],
  );

  useEffect(() => {
    if (wasPresented.current === isPresented) return;
    wasPresented.current = isPresented;
    onChange?.(isPresented ? 0 : -1);
    if (!isPresented) onDismiss?.();
  }, [isPresented, onChange, onDismiss]);

  if (!isPresented) return null;
  return (
    <Portal>
      <DismissContext value={dismiss}>
        <View testID="bottom-sheet">
          {Backdrop && <Backdrop animatedIndex={ANIMATED_VALUE} animatedPosition={ANIMATED_VALUE} />}
          {Handle && <Handle animatedIndex={ANIMATED_VALUE} animatedPosition={ANIMATED_VALUE} />}
          {children}
          {Footer && <Footer animatedFooterPosition={ANIMATED_VALUE} />}
        </View>
      </DismissContext>
    </Portal>
  );
}

function BottomSheetBackdrop({ pressBehavior = "close", onPress, accessibilityLabel }) {
  const dismiss = useContext(DismissContext);
  const handlePress = () => {
    if (pressBehavior === "none") return;
    onPress?.();
    if (pressBehavior === "close") dismiss();
  };
  return (
    <Pressable
      testID="bottom-sheet-backdrop"
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={handlePress}
    />
  );
}

export const bottomSheetMock = {
  ...libraryMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetBackdrop,
  BottomSheetView: View,
  BottomSheetFooter: View,
  BottomSheetHandle: View,
  useBottomSheetScrollableCreator: () => libraryMock.BottomSheetScrollView,
};
