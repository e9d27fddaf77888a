import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { PaperProvider } from "react-native-paper";

import { AppButton } from "../../components/AppButton";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { OverlayHost } from "../../components/OverlayHost";
import { Sheet } from "../../components/Sheet";
import { ToastProvider } from "../../components/ToastProvider";
import { useToast } from "../../hooks/useToast";
import { createDeferred } from "../support/deferred";
import { pressBack } from "../support/systemEvents";

const Stack = createNativeStackNavigator();

function renderScreen(Home) {
  render(
    <PaperProvider>
      <NavigationContainer>
        <ToastProvider>
          <OverlayHost>
            <Stack.Navigator>
              <Stack.Screen name="Home" component={Home} />
              <Stack.Screen name="Next">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </OverlayHost>
        </ToastProvider>
      </NavigationContainer>
    </PaperProvider>,
  );
}

const pressButton = async (name: string) => userEvent.press(await screen.findByRole("button", { name }));

function renderSheet() {
  const onDismiss = jest.fn();
  renderScreen(function Home() {
    const [isVisible, setIsVisible] = useState(true);
    const handleDismiss = () => {
      onDismiss();
      setIsVisible(false);
    };
    return (
      <>
        <AppButton label="Open" onPress={() => setIsVisible(true)} />
        <Sheet isVisible={isVisible} title="Add details" onDismiss={handleDismiss}>
          <AppButton label="Skip" onPress={() => setIsVisible(false)} />
        </Sheet>
      </>
    );
  });
  return onDismiss;
}

function TestDialog({ children = null }) {
  return (
    <ConfirmDialog isVisible title="Title" confirmLabel="OK" onConfirm={jest.fn()} onCancel={jest.fn()}>
      {children}
    </ConfirmDialog>
  );
}

test("Back dismisses a sheet once", async () => {
  const onDismiss = renderSheet();
  await screen.findByText("Add details");

  await pressBack();

  expect(screen.queryByText("Add details")).not.toBeOnTheScreen();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("a sheet that its owner hides reports no dismissal", async () => {
  const onDismiss = renderSheet();

  await pressButton("Skip");

  await screen.findByRole("button", { name: "Open" });
  expect(onDismiss).not.toHaveBeenCalled();
});

test("a sheet can open again after it was hidden", async () => {
  renderSheet();

  await pressButton("Skip");
  await pressButton("Open");

  expect(await screen.findByText("Add details")).toBeOnTheScreen();
});

test("an open sheet hides the screen from screen readers", async () => {
  renderSheet();

  await screen.findByText("Add details");

  expect(screen.queryByRole("button", { name: "Open" })).not.toBeOnTheScreen();
});

test("dialog content can show a toast", async () => {
  function ToastButton() {
    const showToast = useToast();
    return <AppButton label="Copy" onPress={() => showToast("Copied")} />;
  }
  renderScreen(() => (
    <TestDialog>
      <ToastButton />
    </TestDialog>
  ));

  await pressButton("Copy");

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
});

test("a dialog hides the keyboard when it opens", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  renderScreen(() => <TestDialog />);

  await screen.findByText("Title");
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("a dialog is hidden while another screen covers its own", async () => {
  renderScreen(function Home() {
    const navigation = useNavigation();
    return (
      <TestDialog>
        <AppButton label="Continue" onPress={() => navigation.navigate("Next")} />
      </TestDialog>
    );
  });

  await pressButton("Continue");

  await waitFor(() => expect(screen.queryByText("Title")).not.toBeOnTheScreen());
});

test("a button ignores presses until its promise settles", async () => {
  const completion = createDeferred();
  const onPress = jest.fn(() => completion.promise);
  renderScreen(() => <AppButton label="Share" onPress={onPress} />);

  await pressButton("Share");
  await pressButton("Share");
  expect(onPress).toHaveBeenCalledTimes(1);

  completion.resolve();
  await pressButton("Share");
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a button that leaves its screen ignores the second tap of a double tap", async () => {
  const onSave = jest.fn();
  renderScreen(function Home() {
    const navigation = useNavigation();
    const save = () => {
      onSave();
      navigation.navigate("Next");
    };
    return <AppButton label="Save" onPress={save} />;
  });
  const button = await screen.findByRole("button", { name: "Save" });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onSave).toHaveBeenCalledTimes(1);
});
