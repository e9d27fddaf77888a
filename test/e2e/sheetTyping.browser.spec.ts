import { getButton, openCaptureDetail } from "./support/captureDetailActions";
import { expect, openPreview, test } from "./support/previewTest";

test("a field in a sheet keeps every keystroke and the cursor position", async ({ page }) => {
  await openPreview(page);
  await openCaptureDetail(page);
  await getButton(page, "Edit").first().click();
  const noteField = page.getByRole("textbox", { name: "Note" });
  await noteField.fill("panel");

  await noteField.press("Home");
  await page.keyboard.type("New 200 A ");

  await expect(noteField).toHaveValue("New 200 A panel");
});
