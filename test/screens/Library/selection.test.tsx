import { screen, waitFor } from "@testing-library/react-native";

import { getCaptureRows, openLibraryWith } from "../../support/libraryActions";
import { pressBack } from "../../support/systemEvents";

function setUpLibrary() {
  return openLibraryWith([{ takenAt: "2027-01-07T09:01:00.000-08:00" }, {}, { kind: "video" }]);
}

function getSelectedCaptures() {
  return screen.queryAllByRole("checkbox", { name: /^(Photo|Video), /, checked: true });
}

test("a long press starts a selection, in which a press selects instead of opening", async () => {
  const { user, pressControl } = await setUpLibrary();

  await user.longPress(screen.getByRole("button", { name: /^Photo, 9:01/ }));
  await pressControl("checkbox", /^Video/);

  expect(screen.getByRole("heading", { name: "2 selected" })).toBeOnTheScreen();
  expect(getSelectedCaptures()).toHaveLength(2);
});

test("the actions are disabled until something is selected", async () => {
  const { pressControl, startSelection } = await setUpLibrary();

  await startSelection();
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  await pressControl("checkbox", /^Video/);

  expect(screen.getByRole("button", { name: "Delete" })).toBeEnabled();
});

test("a day's heading selects that day", async () => {
  const { pressControl, startSelection } = await setUpLibrary();
  await startSelection();

  await pressControl("checkbox", "Today, 2 captures");

  expect(getSelectedCaptures()).toHaveLength(2);
  expect(screen.getByRole("checkbox", { name: "Yesterday, 1 capture" })).not.toBeChecked();
});

test("Select all selects only what the filters show", async () => {
  const { pressButton, pressControl, startSelection } = await setUpLibrary();
  await pressControl("tab", "Photos");
  await startSelection();

  await pressButton("Select all");

  expect(screen.getByRole("heading", { name: "2 selected" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Deselect all" })).toBeOnTheScreen();
});

test("a filter deselects the captures that it hides", async () => {
  const { pressButton, pressControl, startSelection } = await setUpLibrary();
  await startSelection();
  await pressButton("Select all");

  await pressControl("tab", "Videos");
  await pressControl("tab", "All");

  expect(screen.getByRole("heading", { name: "1 selected" })).toBeOnTheScreen();
});

test("Back ends the selection before it leaves the Library", async () => {
  const { startSelection } = await setUpLibrary();
  await startSelection();

  await pressBack();

  expect(getCaptureRows()).toHaveLength(3);
});

test("selecting a tile renders no other tile", async () => {
  const { device, captures, pressButton, pressControl, startSelection } = await setUpLibrary();
  await pressButton("Show as grid");
  await startSelection();
  await waitFor(() => expect(screen.getAllByTestId("thumbnail-ready")).toHaveLength(3));
  // A thumbnail reads ImageView each time that its tile renders.
  const { ImageView } = device.imageTools;
  const renderedUris = new Set<string>();
  device.imageTools.ImageView = function RecordingImageView(props) {
    renderedUris.add(props.uri);
    return <ImageView {...props} />;
  };

  await pressControl("checkbox", /^Photo, 9:02/);

  expect([...renderedUris]).toEqual([expect.stringContaining(captures[1].id)]);
});
