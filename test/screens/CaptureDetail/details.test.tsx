import { screen } from "@testing-library/react-native";

import { projectSaved } from "../../../store/projectsSlice";
import { buildFix, buildProject } from "../../support/builders";
import { readStoredCaptures } from "../../support/cameraActions";
import { editNote, renderCaptureDetail, setUpCaptures } from "../../support/captureDetailActions";
import { pressBack } from "../../support/systemEvents";
import { createTestDevice } from "../../support/testDevice";
import { launchStore } from "../../support/testStore";
import { pressButton } from "../../support/userActions";

describe("the details", () => {
  test("show the location, project, preset, work fields, note, file name and dimensions", async () => {
    const device = createTestDevice();
    const project = buildProject();
    (await launchStore(device)).dispatch(projectSaved(project));
    const draft = {
      projectId: project.id,
      presetName: "Electrical",
      location: buildFix(),
      fieldValues: { circuit: "14" },
      fieldLabels: { circuit: "Circuit no." },
      note: "New 200 A panel",
    };
    await setUpCaptures([draft], device);

    await renderCaptureDetail(device);

    for (const text of [
      "45.52306, −122.67648 ±5 m",
      "Kitchen Remodel",
      "Electrical",
      "Circuit no.",
      "14",
      "20270108_Kitchen-Remodel_1.jpg",
      /^\d+ KB · 300 × 400$/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getAllByText("New 200 A panel")).toHaveLength(2);
  });

  test("say what a capture lacks", async () => {
    const { device } = await setUpCaptures();

    await renderCaptureDetail(device);

    expect(screen.getByText("Location unavailable")).toBeOnTheScreen();
    expect(screen.getByText("No project")).toBeOnTheScreen();
    expect(screen.getByText("No preset")).toBeOnTheScreen();
    expect(screen.queryByText("Details edited")).not.toBeOnTheScreen();
  });

  test("omit the dimensions of a file that could not be parsed", async () => {
    const device = createTestDevice();
    device.camera.queuePhoto(new Uint8Array(2000));
    await setUpCaptures([{}], device);

    await renderCaptureDetail(device);

    expect(screen.getByText("2 KB")).toBeOnTheScreen();
  });

  test("of a video add its length and sound, under a player for the original", async () => {
    const { device, capture } = await setUpCaptures([{ kind: "video" }]);

    await renderCaptureDetail(device);

    expect(screen.getByTestId("video-view")).toHaveProp(
      "uri",
      device.fileStore.documentDirectory + capture.fileUri,
    );
    expect(screen.getByText("0:03")).toBeOnTheScreen();
    expect(screen.getByText("No sound")).toBeOnTheScreen();
  });
});

describe("Edit", () => {
  test("saves the note and the tag, and shows when", async () => {
    const { device } = await setUpCaptures();
    const user = await renderCaptureDetail(device);

    await editNote(user, "  Sink in ");
    await user.press(screen.getByRole("radio", { name: "After" }));
    await pressButton(user, "Save details");

    expect(await screen.findByText("Jan 8, 2027, 4:10:07 PM UTC−08:00")).toBeOnTheScreen();
    expect(screen.getByText("After")).toBeOnTheScreen();
    expect(await readStoredCaptures(device)).toMatchObject([{ note: "Sink in", tag: "after" }]);
  });

  test("counts the note's characters against the limit", async () => {
    const { device } = await setUpCaptures();
    const user = await renderCaptureDetail(device);

    await editNote(user, "a".repeat(499));
    await user.type(screen.getByLabelText("Note"), "bc");

    expect(screen.getByText("500/500")).toBeOnTheScreen();
  });

  test("closes without a question when nothing changed", async () => {
    const { device } = await setUpCaptures([{ note: "Sink in" }]);
    const user = await renderCaptureDetail(device);
    await editNote(user, "Sink in ");

    await pressButton(user, "Cancel");

    expect(await screen.findByRole("heading", { name: "Integrity" })).toBeOnTheScreen();
    expect(screen.queryByText("Discard changes?")).not.toBeOnTheScreen();
  });

  test("keeps the typed text after Back and Keep editing", async () => {
    const { device } = await setUpCaptures();
    const user = await renderCaptureDetail(device);
    await editNote(user, "Sink in");

    await pressBack();
    await pressButton(user, "Keep editing");

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Sink in");
  });

  test("leaves the capture unchanged after Discard", async () => {
    const { device } = await setUpCaptures([{ note: "Sink in" }]);
    const user = await renderCaptureDetail(device);
    await editNote(user, "Something else");

    await pressButton(user, "Cancel");
    await pressButton(user, "Discard");

    expect(await readStoredCaptures(device)).toMatchObject([{ note: "Sink in", detailsEditedAt: null }]);
  });
});

test.each([
  { initialTag: null, choice: /^Set as Before/, expectedTag: "before" },
  { initialTag: "before", choice: /^Set as After/, expectedTag: "after" },
  { initialTag: "after", choice: "No tag", expectedTag: null },
] as const)(
  "Before/After changes the tag from $initialTag to $expectedTag",
  async ({ initialTag, choice, expectedTag }) => {
    const { device } = await setUpCaptures([{ tag: initialTag }]);
    const user = await renderCaptureDetail(device);

    await pressButton(user, "Before/After");
    await user.press(await screen.findByRole("radio", { name: choice }));

    expect(await readStoredCaptures(device)).toMatchObject([{ tag: expectedTag }]);
  },
);

test.each(["Share", "Save"])("%s opens its sheet for the displayed capture", async (actionLabel) => {
  const { device } = await setUpCaptures([{}, { kind: "video" }]);
  const user = await renderCaptureDetail(device);
  await pressButton(user, "Next capture");

  await pressButton(user, actionLabel);

  expect(await screen.findByRole("heading", { name: `${actionLabel} 1 video` })).toBeOnTheScreen();
});
