import { screen } from "@testing-library/react-native";

import { savePair } from "../../../store/pairThunks";
import { readStoredCaptures } from "../../support/cameraActions";
import { setUpCaptures } from "../../support/captureDetailActions";
import {
  AFTER_SLOT_NAME,
  BEFORE_SLOT_NAME,
  readStoredPairs,
  renderCompare,
  setUpTaggedPhotos,
} from "../../support/compareActions";
import { renderApp } from "../../support/renderApp";
import { pressBack } from "../../support/systemEvents";
import type { TestDevice } from "../../support/testDevice";
import { getButton, pressButton } from "../../support/userActions";

async function renderUnassignedCaptures(device: TestDevice) {
  const user = await renderApp(device);
  await pressButton(user, "Projects");
  await user.press(await screen.findByRole("button", { name: /^No project/ }));
  await screen.findByRole("heading", { name: /^Before\/After pairs/ });
  return user;
}

async function setUpPairList() {
  const { device, store, before, after } = await setUpTaggedPhotos();
  store.dispatch(savePair({ beforeId: before.id, afterId: after.id, title: "Sink wall" }));
  return { device, user: await renderUnassignedCaptures(device) };
}

describe("Save pair", () => {
  test("stores the pair with its title", async () => {
    const { device, before, after } = await setUpTaggedPhotos();
    const user = await renderCompare(device);
    await pressButton(user, "Save pair");

    await user.paste(await screen.findByLabelText("Title"), " Sink wall ");
    await pressButton(user, "Save");

    expect(getButton("Edit pair")).toBeOnTheScreen();
    expect(await readStoredPairs(device)).toMatchObject([
      { beforeId: before.id, afterId: after.id, title: "Sink wall" },
    ]);
  });

  test("accepts a title of 80 characters and blocks one of 81", async () => {
    const user = await renderCompare((await setUpTaggedPhotos()).device);
    await pressButton(user, "Save pair");

    await user.paste(await screen.findByLabelText("Title"), "a".repeat(80));
    expect(getButton("Save")).toBeEnabled();
    await user.paste(screen.getByLabelText("Title"), "a".repeat(81));

    expect(screen.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  test("asks before discarding a typed title", async () => {
    const user = await renderCompare((await setUpTaggedPhotos()).device);
    await pressButton(user, "Save pair");
    await user.paste(await screen.findByLabelText("Title"), "Sink wall");

    await pressBack();
    await pressButton(user, "Keep editing");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Sink wall");
  });
});

describe("a project's pairs", () => {
  test("reopens a pair", async () => {
    const { user } = await setUpPairList();

    await pressButton(user, "Sink wall, Jan 6, 2027 – Today");

    expect(await screen.findByRole("button", { name: BEFORE_SLOT_NAME })).toBeOnTheScreen();
    expect(getButton(AFTER_SLOT_NAME)).toBeOnTheScreen();
  });

  test("renames a pair", async () => {
    const { user } = await setUpPairList();
    await pressButton(user, "Edit pair Sink wall");

    await user.paste(await screen.findByLabelText("Title"), "Pantry");
    await pressButton(user, "Save");

    expect(getButton(/^Pantry, /)).toBeOnTheScreen();
    expect(screen.queryByText("Sink wall")).toBeNull();
  });

  test("deletes a pair after confirmation, and keeps its photos", async () => {
    const { device, user } = await setUpPairList();
    await pressButton(user, "Edit pair Sink wall");
    await pressButton(user, "Delete pair");
    await screen.findByText("Both photos stay in your library.");

    await pressButton(user, "Delete");

    expect(screen.queryByRole("heading", { name: /^Before\/After pairs/ })).toBeNull();
    expect(await readStoredPairs(device)).toEqual([]);
    expect(await readStoredCaptures(device)).toHaveLength(2);
  });

  test("lists the newest three until more are requested", async () => {
    const { device, store, captures } = await setUpCaptures([{}, {}, {}, {}, {}, {}]);
    for (const [index, before] of captures.slice(1).entries()) {
      store.dispatch(savePair({ beforeId: before.id, afterId: captures[0].id, title: `Wall ${index + 1}` }));
    }
    const user = await renderUnassignedCaptures(device);
    const listTitles = () => screen.getAllByText(/^Wall \d$/).map(({ props }) => props.children as string);
    expect(listTitles()).toEqual(["Wall 5", "Wall 4", "Wall 3"]);

    await pressButton(user, "Show 2 more");

    expect(listTitles()).toHaveLength(5);
  });
});
