import { screen } from "@testing-library/react-native";

import { editCaptures } from "../../../store/editThunks";
import { pairSaved } from "../../../store/pairsSlice";
import { buildFix, buildPair } from "../../support/builders";
import { findHeading, renderExport } from "../../support/exportActions";
import { setUpExportProject } from "../../support/exportSetup";
import { extractHtmlImages, extractHtmlText } from "../../support/reportBuilders";
import { addCapture, launchStore } from "../../support/testStore";
import { pressButton } from "../../support/userActions";

async function createPdf(user, device) {
  await pressButton(user, "Create PDF");
  await screen.findByRole("heading", { name: "Your report is ready" }, { timeout: 60_000 });
  return device.printer.jobs[0];
}

async function enterCoverDetails() {
  const { device } = await setUpExportProject(1);
  const user = await renderExport(device, "PDF");
  await pressButton(user, /^Kitchen Remodel, Add the client/);
  await user.paste(await screen.findByLabelText("Client"), "Ana Reyes");
  await user.paste(screen.getByLabelText("Your company"), "Ortiz Electric ");
  await user.paste(screen.getByLabelText("Prepared by"), "Dana Ortiz");
  await pressButton(user, "Done");
  return { device, user };
}

test("prints the cover details", async () => {
  const { device, user } = await enterCoverDetails();

  const { html } = await createPdf(user, device);

  expect(extractHtmlText(html)).toMatch(/Ortiz Electric .* Client Ana Reyes Prepared by Dana Ortiz/);
});

test("a finished report leads back to its options, with the cover details kept", async () => {
  const { device, user } = await enterCoverDetails();
  await createPdf(user, device);

  await pressButton(user, "Options");

  expect(await screen.findByRole("button", { name: /^Kitchen Remodel, Ana Reyes/ })).toBeOnTheScreen();
});

test("asks before closing discards typed cover details", async () => {
  const { user } = await enterCoverDetails();

  await pressButton(user, "Close");

  expect(await findHeading("Discard changes?")).toBeOnTheScreen();
});

test("remembers the company and the author", async () => {
  const { device } = await enterCoverDetails();

  expect((await launchStore(device)).getState().settings).toMatchObject({
    reportCompany: "Ortiz Electric",
    reportPreparedBy: "Dana Ortiz",
  });
});

test("prints the chosen cover photo", async () => {
  const { device, captures } = await setUpExportProject(2);
  const user = await renderExport(device, "PDF");

  await pressButton(user, /^Cover photo, Jan 8, 2027, 4:10 PM/);
  await pressButton(user, /^Photo, 4:09 PM/);
  await screen.findByRole("button", { name: "Cover photo, Jan 8, 2027, 4:09 PM" });
  const { html } = await createPdf(user, device);

  expect(html.match(/<img alt="([^"]*)"/)[1]).toBe(captures[0].fileName);
});

test("omits the cover and the details when their switches are off", async () => {
  const { device } = await setUpExportProject(1);
  const user = await renderExport(device, "PDF");

  await user.press(screen.getByRole("switch", { name: "Cover page" }));
  await user.press(screen.getByRole("switch", { name: /^Details with each photo/ }));
  const { html } = await createPdf(user, device);

  expect(extractHtmlImages(html)).toHaveLength(1);
  expect(extractHtmlText(html)).not.toContain("Taken");
});

test("prints no coordinates once Show locations is off", async () => {
  const { device, store, project } = await setUpExportProject(0);
  await addCapture(store, device, { projectId: project.id, location: buildFix({ lat: 45.52306 }) });
  const user = await renderExport(device, "PDF");

  await user.press(screen.getByRole("switch", { name: /^Show locations/, checked: true }));
  const { html } = await createPdf(user, device);

  expect(extractHtmlText(html)).not.toContain("45.52306");
});

test("defaults to the region's paper and prints on the chosen one", async () => {
  const { device } = await setUpExportProject(1);
  device.locale = { ...device.locale, regionCode: "PL" };
  const user = await renderExport(device, "PDF");
  expect(screen.getByRole("radio", { name: "A4" })).toBeChecked();

  await user.press(screen.getByRole("radio", { name: "Letter" }));
  const { pageSize } = await createPdf(user, device);

  expect(pageSize).toEqual({ widthPt: 612, heightPt: 792 });
});

test("offers to pair tagged photos that have no pair", async () => {
  const { device, store, captures } = await setUpExportProject(2);
  store.dispatch(editCaptures([captures[0].id], { tag: "before" }));
  store.dispatch(editCaptures([captures[1].id], { tag: "after" }));
  const user = await renderExport(device, "PDF");
  expect(screen.getByText(/^2 photos tagged Before or After have no pair/)).toBeOnTheScreen();

  await pressButton(user, "Make a pair");

  expect(await findHeading("Compare")).toBeOnTheScreen();
});

test("says that a pair is left out if only one of its photos is selected", async () => {
  const { device, store, captures } = await setUpExportProject(1);
  const otherCapture = await addCapture(store, device, { projectId: null });
  store.dispatch(pairSaved(buildPair({ beforeId: otherCapture.id, afterId: captures[0].id })));

  await renderExport(device, "PDF");

  expect(screen.getByText(/^1 pair is left out/)).toBeOnTheScreen();
});
