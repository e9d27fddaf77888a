import { screen } from "@testing-library/react-native";

import type { WorkFieldDef } from "../../../types/records";
import { buildWorkField } from "../../support/builders";
import { readStoredProjects, renderProjects, setUpProjects } from "../../support/projectActions";
import { pressBack } from "../../support/systemEvents";
import { getButton, pressButton } from "../../support/userActions";

async function renderProjectEdit(workFields: WorkFieldDef[] = []) {
  const { device } = await setUpProjects([{ workFields }]);
  const user = await renderProjects(device);
  await pressButton(user, /^Kitchen Remodel, /);
  await pressButton(user, "Edit");
  await screen.findByRole("heading", { name: "Edit project" });

  async function saveAndReadFields() {
    await pressButton(user, "Save project");
    return (await readStoredProjects(device))[0].workFields;
  }
  return { device, user, saveAndReadFields };
}

test("adds a choice field with a default", async () => {
  const { user, saveAndReadFields } = await renderProjectEdit();

  await pressButton(user, "Add a field");
  await user.paste(await screen.findByLabelText("Label"), "Wall Side");
  await user.press(screen.getByRole("radio", { name: "Choice" }));
  for (const choice of ["North", "South"]) {
    await user.paste(screen.getByLabelText("New choice"), choice);
    await pressButton(user, "Add choice");
  }
  await user.press(screen.getByRole("radio", { name: "South" }));
  await pressButton(user, "Done");

  expect(await saveAndReadFields()).toEqual([
    {
      key: "wall-side",
      label: "Wall Side",
      type: "choice",
      choices: ["North", "South"],
      defaultValue: "South",
    },
  ]);
});

test("a renamed field keeps its key, and a new field with the old label gets another", async () => {
  const { user, saveAndReadFields } = await renderProjectEdit([buildWorkField()]);

  await pressButton(user, /^Room, /);
  await user.paste(await screen.findByLabelText("Label"), "Area");
  await pressButton(user, "Done");
  await pressButton(user, "Add a field");
  await user.paste(await screen.findByLabelText("Label"), "Room");
  await pressButton(user, "Done");

  expect(await saveAndReadFields()).toMatchObject([
    { key: "room", label: "Area" },
    { key: "room-2", label: "Room" },
  ]);
});

const THREE_FIELDS = ["A", "B", "C"].map((label) => buildWorkField({ key: label, label }));

test("removes a field", async () => {
  const { user, saveAndReadFields } = await renderProjectEdit(THREE_FIELDS);

  await pressButton(user, /^B, /);
  await pressButton(user, "Remove field");

  expect(await saveAndReadFields()).toMatchObject([{ key: "A" }, { key: "C" }]);
});

test("reorders the fields", async () => {
  const { user, saveAndReadFields } = await renderProjectEdit(THREE_FIELDS);

  await pressButton(user, "Reorder");
  await pressButton(user, "Move C up");

  expect(await saveAndReadFields()).toMatchObject([{ key: "A" }, { key: "C" }, { key: "B" }]);
});

test("the twentieth field can be added, and then a message replaces the button", async () => {
  const fields = Array.from({ length: 19 }, (_, index) =>
    buildWorkField({ key: `f${index}`, label: `F${index}` }),
  );
  const { user } = await renderProjectEdit(fields);

  await pressButton(user, "Add a field");
  await user.paste(await screen.findByLabelText("Label"), "Last");
  await pressButton(user, "Done");

  expect(await screen.findByText("A project can have up to 20 work fields.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add a field" })).not.toBeOnTheScreen();
});

test("closing a changed field asks first, and Keep editing restores the text", async () => {
  const { user } = await renderProjectEdit();
  await pressButton(user, "Add a field");
  await user.paste(await screen.findByLabelText("Label"), "Permit");

  await pressBack();
  await pressButton(user, "Keep editing");

  expect(await screen.findByLabelText("Label")).toHaveDisplayValue("Permit");
});

test("leaving a changed form asks first, and Discard stores nothing", async () => {
  const { device, user } = await renderProjectEdit();
  await user.paste(screen.getByLabelText("Client"), "Example Homes");

  await pressBack();
  await pressButton(user, "Keep editing");
  expect(screen.getByLabelText("Client")).toHaveDisplayValue("Example Homes");
  await pressButton(user, "Close");
  await pressButton(user, "Discard");

  expect(getButton("Take photos")).toBeOnTheScreen();
  expect(await readStoredProjects(device)).toMatchObject([{ client: null }]);
});

test("deleting from a changed form returns to the list without a second question", async () => {
  const { user } = await renderProjectEdit();
  await user.paste(screen.getByLabelText("Client"), "Example Homes");

  await pressButton(user, "Delete project");
  await pressButton(user, "Delete project");

  expect(await screen.findByRole("heading", { name: "No projects yet" })).toBeOnTheScreen();
});
