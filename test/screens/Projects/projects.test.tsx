import { screen } from "@testing-library/react-native";

import { pairSaved } from "../../../store/pairsSlice";
import { presetSaved } from "../../../store/presetsSlice";
import { buildPair, buildPreset } from "../../support/builders";
import { capturePhoto, readStoredCaptures } from "../../support/cameraActions";
import { chooseMenuItem, getCaptureRows } from "../../support/libraryActions";
import { readStoredProjects, renderProjects, setUpProjects } from "../../support/projectActions";
import { addCapture } from "../../support/testStore";
import { pressButton } from "../../support/userActions";

/** Opens a project with a preset, two captures and their pair. */
async function renderProjectDetail() {
  const { device, store, projects } = await setUpProjects([{}]);
  const projectId = projects[0].id;
  const details = { projectId, fieldValues: { room: "Pantry" }, fieldLabels: { room: "Room name" } };
  const before = await addCapture(store, device, details);
  const after = await addCapture(store, device, details);
  store.dispatch(presetSaved(buildPreset({ projectId })));
  store.dispatch(pairSaved(buildPair({ projectId, beforeId: before.id, afterId: after.id })));
  const user = await renderProjects(device);
  await pressButton(user, /^Kitchen Remodel, 2 captures · Today$/);
  const pressMenuItem = (name: string) => chooseMenuItem(user, name);
  return { device, user, projectId, before, pressMenuItem };
}

test("names in any script are shown as typed", async () => {
  const names = ["Кухня", "厨房", 'Unit 4/B: "East"'];
  const { device } = await setUpProjects(names.map((name) => ({ name })));

  await renderProjects(device);

  for (const name of names) expect(await screen.findByText(name)).toBeOnTheScreen();
});

async function searchProjects(query: string) {
  const { device } = await setUpProjects([{}, { name: "Café", archived: true }]);
  const user = await renderProjects(device);
  await pressButton(user, "Search");
  await user.paste(screen.getByLabelText("Search projects"), query);
  return user;
}

test("search finds an archived project, ignoring case and accents", async () => {
  await searchProjects("CAFE");

  expect(await screen.findByRole("button", { name: /^Café, Archived, / })).toBeOnTheScreen();
  expect(screen.queryByText("Kitchen Remodel")).not.toBeOnTheScreen();
});

test("a search without matches leads back to the list", async () => {
  const user = await searchProjects("roof");

  await pressButton(user, "Show all projects");

  expect(await screen.findByText("Kitchen Remodel")).toBeOnTheScreen();
});

test("a project that is created from the list opens, ready for photos", async () => {
  const user = await renderProjects((await setUpProjects([])).device);
  await pressButton(user, "New project");
  await user.paste(await screen.findByLabelText("Name"), "Back Deck");

  await pressButton(user, "Save project");

  expect(await screen.findByRole("button", { name: "Take photos" })).toBeOnTheScreen();
});

test("Take photos files the next capture under the project", async () => {
  const { device, user, projectId } = await renderProjectDetail();

  await pressButton(user, "Take photos");
  await capturePhoto(user);

  expect((await readStoredCaptures(device)).map((capture) => capture.projectId)).toEqual(
    Array(3).fill(projectId),
  );
});

async function verifyWithOneMismatch() {
  const { device, user, before } = await renderProjectDetail();
  device.fileStore.replaceBytes(before.fileUri, Uint8Array.of(1, 2, 3));
  await pressButton(user, "Verify all");
  await screen.findByRole("heading", { name: "1 of 2 needs a look" });
  return user;
}

test("Verify all updates the banner's summary", async () => {
  const user = await verifyWithOneMismatch();

  await pressButton(user, "Close");

  expect(await screen.findByText("1 of 2 needs a look")).toBeOnTheScreen();
});

test("Verify all can narrow the grid to the problems", async () => {
  const user = await verifyWithOneMismatch();

  await pressButton(user, "Show this one");

  expect(getCaptureRows()).toHaveLength(1);
});

test("an archived project moves to the Archived list", async () => {
  const { user, pressMenuItem } = await renderProjectDetail();

  await pressMenuItem("Archive project");
  await pressButton(user, "Back");
  await pressButton(user, "Archived, 1 project");

  expect(await screen.findByRole("button", { name: /^Kitchen Remodel, Archived, / })).toBeOnTheScreen();
});

test("unarchiving into a name in use is blocked with the same message", async () => {
  const { device } = await setUpProjects([{}, { name: "kitchen remodel", archived: true }]);
  const user = await renderProjects(device);
  await pressButton(user, "Archived, 1 project");
  await pressButton(user, /^kitchen remodel, Archived/);

  await pressButton(user, "Unarchive project");

  expect(await screen.findByText("You already have a project with this name.")).toBeOnTheScreen();
  expect(await readStoredProjects(device)).toMatchObject([{ archived: false }, { archived: true }]);
});

test("the delete question names what goes with each answer", async () => {
  const { user, pressMenuItem } = await renderProjectDetail();
  await pressMenuItem("Delete project");
  expect(await screen.findByText(/^The project and 1 preset will be deleted/)).toBeOnTheScreen();

  await user.press(screen.getByRole("radio", { name: /^Delete 2 captures too/ }));
  expect(
    screen.getByText(/^The project, 2 captures, 1 Before\/After pair and 1 preset will be deleted/),
  ).toBeOnTheScreen();
});

test("deleting a project with its captures leaves none stored", async () => {
  const { device, user, pressMenuItem } = await renderProjectDetail();
  await pressMenuItem("Delete project");
  await user.press(await screen.findByRole("radio", { name: /^Delete 2 captures too/ }));

  await pressButton(user, "Delete project");

  await screen.findByText("Project deleted");
  expect(await readStoredCaptures(device)).toEqual([]);
});

test("a capture still shows its field labels after its project is deleted", async () => {
  const { user, pressMenuItem } = await renderProjectDetail();
  await pressMenuItem("Delete project");
  await pressButton(user, "Delete project");

  await pressButton(user, /^No project, 2 captures/);
  await user.press((await screen.findAllByRole("button", { name: /^Photo, / }))[0]);

  expect(await screen.findByText("Room name")).toBeOnTheScreen();
});

test("the project stays, with a message, if its captures cannot be deleted", async () => {
  const { device, user, pressMenuItem } = await renderProjectDetail();
  await pressMenuItem("Delete project");
  await user.press(await screen.findByRole("radio", { name: /^Delete 2 captures too/ }));
  jest.spyOn(device.fileStore, "move").mockRejectedValue(new Error("Read-only file system"));

  await pressButton(user, "Delete project");

  expect(await screen.findByText(/The project is still here, with 2 captures/)).toBeOnTheScreen();
});
