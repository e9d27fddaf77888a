import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pairSaved } from "../../../store/pairsSlice";
import { buildPair } from "../../support/builders";
import { readStoredCaptures } from "../../support/cameraActions";
import { renderCaptureDetail, setUpCaptures } from "../../support/captureDetailActions";
import { getButton, pressButton } from "../../support/userActions";

function swipeBy(translationX: number) {
  fireGestureHandler(getByGestureTestId("capture-swipe"), [
    { translationX: 0 },
    { translationX, velocityX: 0 },
  ]);
}

async function deleteDisplayedCapture(user: Awaited<ReturnType<typeof renderCaptureDetail>>) {
  await pressButton(user, "Delete");
  await screen.findByRole("heading", { name: "Delete 1 capture?" });
  await pressButton(user, "Delete");
  await screen.findByText("1 capture deleted");
}

describe("moving between captures", () => {
  test.each([
    { translationX: -400, expectedIndex: 2 },
    { translationX: 400, expectedIndex: 0 },
    { translationX: -40, expectedIndex: 1 },
  ])(
    "a drag of $translationX from index 1 shows index $expectedIndex",
    async ({ translationX, expectedIndex }) => {
      const { device, captures } = await setUpCaptures([{}, {}, {}]);
      await renderCaptureDetail(device, 1);

      swipeBy(translationX);

      expect(await screen.findByText(`${expectedIndex + 1} of 3 · No project`)).toBeOnTheScreen();
      expect(screen.getByText(captures[expectedIndex].fileName)).toBeOnTheScreen();
    },
  );

  test("the buttons move too, and are disabled at the ends", async () => {
    const { device, captures } = await setUpCaptures([{}, {}]);
    const user = await renderCaptureDetail(device);
    expect(getButton("Previous capture")).toBeDisabled();

    await pressButton(user, "Next capture");

    expect(screen.getByText(captures[1].fileName)).toBeOnTheScreen();
    expect(getButton("Next capture")).toBeDisabled();
  });

  test("only the displayed capture's original is loaded", async () => {
    const { device, captures } = await setUpCaptures([{}, {}, {}]);

    await renderCaptureDetail(device, 1);

    const imageUris = screen
      .getAllByTestId("image-view", { includeHiddenElements: true })
      .map(({ props }) => props.source.uri);
    expect(imageUris.filter((uri) => uri.includes("/media/"))).toEqual([
      device.fileStore.documentDirectory + captures[1].fileUri,
    ]);
  });

  test("closing the full-screen viewer stays on the capture that it showed last", async () => {
    const { device, captures } = await setUpCaptures([{}, {}]);
    const user = await renderCaptureDetail(device);
    await pressButton(user, "View full screen");

    await user.press(screen.getAllByRole("button", { name: "Next capture" }).at(-1));
    await pressButton(user, "Close");

    expect(screen.getByRole("image", { name: `Photo ${captures[1].fileName}` })).toBeOnTheScreen();
  });
});

describe("Delete", () => {
  test.each([
    { rowIndex: 1, expectedIndex: 2 },
    { rowIndex: 2, expectedIndex: 1 },
  ])(
    "at index $rowIndex of three shows the former index $expectedIndex",
    async ({ rowIndex, expectedIndex }) => {
      const { device, captures } = await setUpCaptures([{}, {}, {}]);
      const user = await renderCaptureDetail(device, rowIndex);

      await deleteDisplayedCapture(user);

      expect(await screen.findByText("2 of 2 · No project")).toBeOnTheScreen();
      expect(screen.getByText(captures[expectedIndex].fileName)).toBeOnTheScreen();
    },
  );

  test("of the only capture removes its record and file, and returns to the Library", async () => {
    const { device, capture } = await setUpCaptures();
    const user = await renderCaptureDetail(device);

    await deleteDisplayedCapture(user);

    expect(await screen.findByText("No captures yet")).toBeOnTheScreen();
    expect(device.fileStore.hasFile(capture.fileUri)).toBe(false);
    expect(await readStoredCaptures(device)).toEqual([]);
  });

  test("names the pair that goes with the capture, and Cancel keeps both", async () => {
    const { device, store, captures } = await setUpCaptures([{ tag: "after" }, { tag: "before" }]);
    store.dispatch(pairSaved(buildPair({ afterId: captures[0].id, beforeId: captures[1].id })));
    const user = await renderCaptureDetail(device);

    await pressButton(user, "Delete");
    await screen.findByRole("heading", { name: "Delete 1 capture and 1 Before/After pair?" });
    await pressButton(user, "Cancel");

    expect(await readStoredCaptures(device)).toHaveLength(2);
  });
});
