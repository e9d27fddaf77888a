import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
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

test("Back closes a sheet, and reports the dismissal once", async () => {
  const onDismiss = renderSheet();
  await screen.findByText("Add details");

  await pressBack();

  expect(screen.queryByText("Add details")).not.toBeOnTheScreen();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("a sheet that its owner hides reports no dismissal, and can open again", async () => {
  const onDismiss = renderSheet();

  await pressButton("Skip");
  await pressButton("Open");

  expect(await screen.findByText("Add details")).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();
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
    <ConfirmDialog isVisible title="Title" confirmLabel="OK" onConfirm={jest.fn()} onCancel={jest.fn()}>
      <ToastButton />
    </ConfirmDialog>
  ));

  await pressButton("Copy");

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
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
