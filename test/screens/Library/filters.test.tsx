import { screen, within } from "@testing-library/react-native";

import { presetSaved } from "../../../store/presetsSlice";
import { projectSaved } from "../../../store/projectsSlice";
import { buildPreset, buildProject } from "../../support/builders";
import {
  chooseMenuItem,
  getCaptureRows,
  getListedTimes,
  openLibraryWith,
} from "../../support/libraryActions";
import { relaunchApp } from "../../support/renderApp";
import { pressBack } from "../../support/systemEvents";

const KITCHEN = buildProject({ name: "Kitchen Remodel" });
const ARCHIVED_DECK = buildProject({ name: "Deck", archived: true });
const PRESET = buildPreset({ name: "Electrical", projectId: KITCHEN.id });

function setUpLibrary() {
  return openLibraryWith(
    [
      { projectId: ARCHIVED_DECK.id, tag: "before", takenAt: "2026-12-20T09:01:00.000-08:00" },
      { projectId: KITCHEN.id, presetId: PRESET.id, tag: "before", note: "Façade" },
      { projectId: KITCHEN.id, kind: "video" },
      {},
    ],
    (store) => {
      store.dispatch(projectSaved(KITCHEN));
      store.dispatch(projectSaved(ARCHIVED_DECK));
      store.dispatch(presetSaved(PRESET));
    },
  );
}

test.each([
  ["Project", "Kitchen Remodel", ["9:03", "9:02"]],
  ["Project", "Deck", ["9:01"]],
  ["Project", "No project", ["9:04"]],
  ["Preset", "Electrical", ["9:02"]],
  ["Dates", "Last month", ["9:01"]],
  ["Before/After", "Before", ["9:02", "9:01"]],
])("the %s filter lists %s until its chip is removed", async (chipName, optionName, expectedTimes) => {
  const { pressButton, pressControl } = await setUpLibrary();

  await pressButton(chipName);
  await pressControl("radio", new RegExp(`^${optionName}`));
  expect(getListedTimes()).toEqual(expectedTimes);
  await pressButton(`Remove ${optionName}`);

  expect(getCaptureRows()).toHaveLength(4);
});

test("a media tab combines with a filter", async () => {
  const { pressButton, pressControl } = await setUpLibrary();

  await pressButton("Project");
  await pressControl("radio", /^Kitchen Remodel/);
  await pressControl("tab", "Photos");

  expect(getListedTimes()).toEqual(["9:02"]);
});

test("No matches offers to clear the filters", async () => {
  const { pressButton, pressControl } = await setUpLibrary();
  await pressControl("tab", "Videos");
  await pressButton("Before/After");
  await pressControl("radio", "Before");
  expect(screen.getByText("No matches")).toBeOnTheScreen();

  await pressButton("Clear filters");

  expect(getCaptureRows()).toHaveLength(4);
});

test("search narrows the list as the user types", async () => {
  const { user, pressButton } = await setUpLibrary();
  await pressButton("Search");

  await user.type(screen.getByLabelText("Search captures"), "KITCHEN facade");

  expect(getListedTimes()).toEqual(["9:02"]);
});

test("Back closes the search before it leaves the Library", async () => {
  const { user, pressButton } = await setUpLibrary();
  await pressButton("Search");
  await user.paste(screen.getByLabelText("Search captures"), "facade");

  await pressBack();

  expect(getCaptureRows()).toHaveLength(4);
});

test("a capture that is edited on another screen leaves the filtered list", async () => {
  const { pressButton, pressControl } = await setUpLibrary();
  await pressButton("Before/After");
  await pressControl("radio", "Before");
  await pressButton(/^Photo, 9:02/);
  await pressButton("Edit details");
  await pressControl("radio", "After");
  await pressButton("Save details");

  await pressBack();

  expect(getListedTimes()).toEqual(["9:01"]);
});

test("showing the problems of Verify all removes the filters that would hide them", async () => {
  const { device, captures, user, pressButton, pressControl } = await setUpLibrary();
  device.fileStore.deleteEntry(captures[0].fileUri);
  await pressControl("tab", "Videos");
  await chooseMenuItem(user, "Verify all");

  await pressButton("Show this one");

  expect(getListedTimes()).toEqual(["9:01"]);
});

test("the grid is remembered after a relaunch", async () => {
  const { device, pressButton } = await setUpLibrary();
  await pressButton("Show as grid");

  await relaunchApp(device);
  await pressButton("Library");

  expect(await screen.findByRole("button", { name: "Show as timeline" })).toBeOnTheScreen();
});

test("a grid tile shows its tag or its duration", async () => {
  const { pressButton } = await setUpLibrary();

  await pressButton("Show as grid");

  expect(within(screen.getByRole("button", { name: /^Photo, 9:02/ })).getByText("Before")).toBeOnTheScreen();
  expect(within(screen.getByRole("button", { name: /^Video/ })).getByText(/^0:\d\d$/)).toBeOnTheScreen();
});
