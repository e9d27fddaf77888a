import { screen, waitFor } from "@testing-library/react-native";

import { pairSaved } from "../../../store/pairsSlice";
import { projectSaved } from "../../../store/projectsSlice";
import type { CaptureDraft } from "../../../types/records";
import { buildPair, buildProject } from "../../support/builders";
import { readStoredCaptures } from "../../support/cameraActions";
import { chooseMenuItem, getListedTimes, openLibraryWith } from "../../support/libraryActions";
import { computeSha256 } from "../../support/sha256";

async function selectAllOf(drafts: Partial<CaptureDraft>[]) {
  const library = await openLibraryWith(drafts, (store) => store.dispatch(projectSaved(buildProject())));
  await library.startSelection();
  await library.pressButton("Select all");
  return library;
}

test("five selected files reach one share sheet under their generated names", async () => {
  const { device, pressButton, pressControl } = await selectAllOf([{}, {}, {}, {}, { kind: "video" }]);

  await pressButton("Share");
  await pressControl("radio", /^Original/);
  await pressButton("Share");

  await waitFor(() => expect(device.shareSheet.shares).toHaveLength(1));
  expect(device.shareSheet.shares[0].map(({ name }) => name).sort()).toEqual([
    ...[1, 2, 3, 4].map((seq) => `20270108_No-project_${seq}.jpg`),
    "20270108_No-project_5.mp4",
  ]);
});

test("Save puts the selected files in the media library", async () => {
  const { device, pressButton, pressControl } = await selectAllOf([{}, {}]);

  await pressButton("Save");
  await pressControl("radio", /^Original/);
  await pressButton("Save to device");

  await waitFor(() => expect(device.mediaLibrary.savedFiles).toHaveLength(2));
});

test("Assign regenerates the names and leaves the hashes unchanged", async () => {
  const { device, captures, pressButton, pressControl } = await selectAllOf([{}, {}]);

  await pressButton("Assign");
  await pressControl("radio", /^Kitchen Remodel/);

  expect(await screen.findByText("2 captures moved to Kitchen Remodel")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Library" })).toBeOnTheScreen();
  const storedCaptures = await readStoredCaptures(device);
  captures.forEach(({ id, sha256, fileUri }, index) => {
    const fileName = `20270108_Kitchen-Remodel_${index + 1}.jpg`;
    expect(storedCaptures).toContainEqual(expect.objectContaining({ id, fileName, sha256 }));
    expect(computeSha256(device.fileStore.getBytes(fileUri))).toBe(sha256);
  });
});

test("a project that is created from Assign returns to the picker, which offers it", async () => {
  const { user, pressButton, pressControl } = await selectAllOf([{}, {}]);
  await pressButton("Assign");
  await pressButton("New project");
  await user.paste(await screen.findByLabelText("Name"), "Back Deck");

  await pressButton("Save project");
  await pressControl("radio", /^Back Deck/);

  expect(await screen.findByText("2 captures moved to Back Deck")).toBeOnTheScreen();
});

test("Delete warns about the pairs that go with the selection, then ends it", async () => {
  const { pressButton, pressControl, startSelection } = await openLibraryWith(
    [{ id: "before" }, { id: "after" }, {}],
    (store) => store.dispatch(pairSaved(buildPair({ beforeId: "before", afterId: "after" }))),
  );
  await startSelection();
  await pressControl("checkbox", /^Photo, 9:01/);
  await pressControl("checkbox", /^Photo, 9:03/);

  await pressButton("Delete");
  expect(screen.getByText("Delete 2 captures and 1 Before/After pair?")).toBeOnTheScreen();
  await pressButton("Delete");

  await screen.findByRole("heading", { name: "Library" });
  expect(getListedTimes()).toEqual(["9:02"]);
});

test("Verify checks only the selection", async () => {
  const { user, pressControl } = await selectAllOf([{}, {}, {}]);
  await pressControl("checkbox", /^Photo, 9:01/);

  await chooseMenuItem(user, "Verify");

  expect(await screen.findByText("All 2 match")).toBeOnTheScreen();
});

test.each<[string, Partial<CaptureDraft>[]]>([
  ["one photo", [{}]],
  ["three photos", [{}, {}, {}]],
  ["a photo and a video", [{}, { kind: "video" }]],
])("Compare is disabled for %s", async (_description, drafts) => {
  const { pressButton } = await selectAllOf(drafts);

  await pressButton("More options");

  expect(screen.getByRole("menuitem", { name: "Compare two photos" })).toBeDisabled();
});

test("two selected photos open in Compare", async () => {
  const { user } = await selectAllOf([{}, {}]);

  await chooseMenuItem(user, "Compare two photos");

  expect(await screen.findByRole("heading", { name: "Compare" })).toBeOnTheScreen();
});

test("Export opens with the selected captures", async () => {
  const { pressButton, pressControl } = await selectAllOf([{}, {}, {}]);
  await pressControl("checkbox", /^Photo, 9:01/);

  await pressButton("Export");

  expect(await screen.findByRole("heading", { name: "Export" })).toBeOnTheScreen();
  expect(screen.getByText(/^2 selected/)).toBeOnTheScreen();
});
