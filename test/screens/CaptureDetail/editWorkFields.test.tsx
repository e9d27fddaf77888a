import { screen } from "@testing-library/react-native";

import { presetSaved } from "../../../store/presetsSlice";
import { activatePreset } from "../../../store/presetThunks";
import type { CaptureDraft } from "../../../types/records";
import { buildPreset } from "../../support/builders";
import { pickOption, readStoredCaptures } from "../../support/cameraActions";
import { renderCaptureDetail } from "../../support/captureDetailActions";
import { setUpJobSite } from "../../support/jobSite";
import { createTestDevice } from "../../support/testDevice";
import { addCapture } from "../../support/testStore";
import { getButton, pressButton } from "../../support/userActions";

async function setUpEditSheet(draft: Partial<CaptureDraft> = {}, device = createTestDevice()) {
  const { store, deck, preset } = await setUpJobSite(device);
  const capture = await addCapture(store, device, draft);
  const user = await renderCaptureDetail(device);
  await pressButton(user, "Edit details");
  return { device, user, capture, deck, preset };
}

test("another project renames the capture, adds its fields and keeps the values and the hash", async () => {
  const { device, user, capture, deck } = await setUpEditSheet();
  await user.paste(screen.getByLabelText("Depth"), "2");

  await pickOption(user, "Project", "Back Deck");
  await user.paste(await screen.findByLabelText("Area"), "Stairs");
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([
    {
      projectId: deck.id,
      fileName: "20270108_Back-Deck_1.jpg",
      fieldValues: { permit: "E-2041", depth: "2", area: "Stairs" },
      sha256: capture.sha256,
    },
  ]);
});

test("a newly chosen preset fills the empty fields and keeps an entered value", async () => {
  const { device, user, preset } = await setUpEditSheet({
    fieldValues: { room: "Pantry" },
    fieldLabels: { room: "Room" },
  });

  await pickOption(user, "Preset", "Electrical");
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([
    { presetId: preset.id, fieldValues: { room: "Pantry", trade: "Wiring" } },
  ]);
});

test("a newly chosen preset replaces the previous preset's values and the project's defaults", async () => {
  const { device, store, preset } = await setUpJobSite();
  const fieldValues = { trade: "Pipes", permit: "P-7" };
  store.dispatch(
    presetSaved(
      buildPreset({ name: "Plumbing", fieldValues, fieldLabels: { trade: "Trade", permit: "Permit" } }),
    ),
  );
  store.dispatch(activatePreset(preset.id));
  await addCapture(store, device);
  const user = await renderCaptureDetail(device);
  await pressButton(user, "Edit details");

  await pickOption(user, "Preset", "Plumbing");
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([{ fieldValues }]);
});

test("changing the project clears a preset that belongs to the previous one", async () => {
  const { user } = await setUpEditSheet();
  await pickOption(user, "Preset", "Electrical");

  await pickOption(user, "Project", "Back Deck");

  expect(getButton("Preset, No preset")).toBeOnTheScreen();
});

test("correcting the choice of preset removes the values that it filled in, but not typed ones", async () => {
  const { device, user } = await setUpEditSheet();
  await pickOption(user, "Preset", "Electrical");
  await user.paste(await screen.findByLabelText("Depth"), "2");

  await pickOption(user, "Preset", "No preset");
  await pressButton(user, "Save details");

  expect((await readStoredCaptures(device))[0].fieldValues).toEqual({ permit: "E-2041", depth: "2" });
});

test("a number typed before a change of project is still parsed", async () => {
  const { device, user } = await setUpEditSheet();
  await user.paste(screen.getByLabelText("Depth"), "1,5");

  await pickOption(user, "Project", "Back Deck");
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([{ fieldValues: { depth: "1.5" } }]);
});

test("a value without a definition can be removed", async () => {
  const { device, user } = await setUpEditSheet({
    fieldValues: { crew: "B" },
    fieldLabels: { crew: "Crew" },
  });

  await user.clear(screen.getByLabelText("Crew"));
  await pressButton(user, "Save details");

  expect((await readStoredCaptures(device))[0].fieldValues).toEqual({});
});

test("a comma locale edits a stored 1.234 as 1,234", async () => {
  const device = createTestDevice();
  device.locale.decimalSeparator = ",";
  const { user } = await setUpEditSheet(
    { fieldValues: { depth: "1.234" }, fieldLabels: { depth: "Depth" } },
    device,
  );
  expect(screen.getByLabelText("Depth")).toHaveDisplayValue("1,234");

  await user.paste(screen.getByLabelText("Depth"), "1,235");
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([{ fieldValues: { depth: "1.235" } }]);
});

test("an untouched value that predates its number field does not block saving", async () => {
  const { device, user } = await setUpEditSheet({
    fieldValues: { depth: "deep" },
    fieldLabels: { depth: "Depth" },
  });

  await user.paste(screen.getByLabelText("Note"), "Checked");
  await pressButton(user, "Save details");

  expect(await readStoredCaptures(device)).toMatchObject([
    { note: "Checked", fieldValues: { depth: "deep" } },
  ]);
});
