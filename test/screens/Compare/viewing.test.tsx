import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { capturesUpdated } from "../../../store/capturesSlice";
import { renderCaptureDetail, setUpCaptures } from "../../support/captureDetailActions";
import {
  AFTER_SLOT_NAME,
  BEFORE_SLOT_NAME,
  renderCompare,
  setUpTaggedPhotos,
} from "../../support/compareActions";
import { flushPromises } from "../../support/flushPromises";
import { getCaptureRows } from "../../support/libraryActions";
import { getButton, pressButton } from "../../support/userActions";

function getSlider() {
  return screen.getByRole("adjustable", { name: "Before and After slider" });
}

function adjustSlider(actionName: "increment" | "decrement") {
  fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName } });
}

describe("the slider", () => {
  test("follows a drag, and stops at the edge", async () => {
    await renderCompare((await setUpTaggedPhotos()).device);

    await act(async () => {
      fireGestureHandler(getByGestureTestId("compare-drag"), [{ x: 90 }, { x: 90 }, { x: 5000 }]);
      await flushPromises();
    });

    expect(getSlider()).toHaveAccessibilityValue({ text: "100% Before, 0% After" });
  });

  test("is adjustable by a screen reader", async () => {
    await renderCompare((await setUpTaggedPhotos()).device);

    adjustSlider("decrement");
    adjustSlider("decrement");
    adjustSlider("increment");

    expect(getSlider()).toHaveAccessibilityValue({ text: "40% Before, 60% After" });
  });

  test("is not the initial view for a portrait and a landscape photo", async () => {
    const { device, store, after } = await setUpTaggedPhotos();
    store.dispatch(capturesUpdated([{ ...after, width: 400, height: 300 }]));

    await renderCompare(device);

    expect(screen.getByRole("radio", { name: "Side by side" })).toBeChecked();
  });
});

describe("choosing photos", () => {
  test("Swap exchanges the sides", async () => {
    const user = await renderCompare((await setUpTaggedPhotos()).device);

    await pressButton(user, "Swap Before and After");

    expect(getButton("Before photo, Jan 8, 2027, 2:15 PM")).toBeOnTheScreen();
    expect(getButton("After photo, Jan 6, 2027, 8:20 AM")).toBeOnTheScreen();
  });

  async function openBeforePicker() {
    const { device } = await setUpTaggedPhotos([
      { takenAt: "2027-01-05T11:00:00.000-08:00", kind: "video" },
      { takenAt: "2027-01-05T10:00:00.000-08:00" },
      { takenAt: "2027-01-05T09:00:00.000-08:00", tag: "before" },
    ]);
    const user = await renderCompare(device);
    await pressButton(user, BEFORE_SLOT_NAME);
    await screen.findByText("Tagged Before");
    return user;
  }

  test("the picker offers tagged photos first", async () => {
    await openBeforePicker();

    expect(getCaptureRows()[1]).toHaveAccessibleName(/9:00 AM/);
  });

  test("the picker offers neither videos nor the opposite photo", async () => {
    await openBeforePicker();

    expect(screen.queryByRole("button", { name: /^(Video, |Photo, .*2:15 PM)/ })).toBeNull();
  });

  test("a picked photo replaces only its own side", async () => {
    const user = await openBeforePicker();

    await user.press(getButton(/^Photo, .*10:00 AM/));

    expect(getButton("Before photo, Jan 5, 2027, 10:00 AM")).toBeOnTheScreen();
    expect(getButton(AFTER_SLOT_NAME)).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("a recovered photo's time is labeled as estimated", async () => {
    const { device, store, before } = await setUpTaggedPhotos();
    store.dispatch(capturesUpdated([{ ...before, recovered: true }]));

    await renderCompare(device);

    expect(getButton(/^Before photo/)).toHaveTextContent(/Time estimated, fingerprint recorded later/);
  });

  test("one photo and a video are not enough", async () => {
    await renderCompare((await setUpCaptures([{}, { kind: "video" }])).device);

    expect(screen.getByRole("heading", { name: "Two photos needed" })).toBeOnTheScreen();
    expect(getButton("Take the After photo")).toBeOnTheScreen();
  });

  test("a missing file is reported on opening, and blocks the export", async () => {
    const { device, before } = await setUpTaggedPhotos();
    const user = await renderCaptureDetail(device);
    device.fileStore.deleteEntry(before.fileUri);

    await pressButton(user, "Compare");

    expect(await screen.findByText(/^The Before photo’s file is missing/)).toBeOnTheScreen();
    expect(getButton("Export image")).toBeDisabled();
  });

  test("a photo that is deleted meanwhile leaves its side empty", async () => {
    const { device } = await setUpTaggedPhotos([{ takenAt: "2027-01-05T10:00:00.000-08:00" }]);
    const user = await renderCompare(device);
    await user.press(screen.getByRole("radio", { name: "Side by side" }));
    await pressButton(user, "Open the Before photo");
    await pressButton(user, "Delete");
    await screen.findByRole("heading", { name: "Delete 1 capture?" });
    await pressButton(user, "Delete");
    await screen.findByText("1 capture deleted");

    await pressButton(user, "Back");

    expect(await screen.findByText(/^The Before photo was deleted/)).toBeOnTheScreen();
    expect(getButton("Choose the Before photo")).toBeOnTheScreen();
    expect(getButton("Save pair")).toBeDisabled();
  });
});

describe("Capture Detail", () => {
  test("opens the After camera from a Before photo", async () => {
    const user = await renderCaptureDetail((await setUpCaptures([{ tag: "before" }])).device);

    await pressButton(user, "Take the After photo");

    expect(await screen.findByRole("adjustable", { name: "Before photo opacity" })).toBeOnTheScreen();
    expect(getButton("Take photo")).toBeOnTheScreen();
  });

  test("offers neither Compare nor the After camera for a video", async () => {
    const user = await renderCaptureDetail((await setUpCaptures([{ kind: "video", tag: "before" }])).device);

    await pressButton(user, "Before/After");

    await screen.findByRole("heading", { name: "Before/After" });
    expect(screen.queryByRole("button", { name: /^(Compare|Take the After photo)/ })).toBeNull();
  });
});
