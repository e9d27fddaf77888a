import { expect, test } from "@playwright/test";

const LETTER_PAGE = { widthPt: 612, heightPt: 792 };

test("prints a PDF of the requested page size", async ({ request, baseURL }) => {
  const data = { html: "<h1>Report</h1>", ...LETTER_PAGE };

  const response = await request.post("/print", { data, headers: { origin: baseURL } });

  expect(await response.text()).toContain("/MediaBox [0 0 612 792]");
});

test("does not run scripts in the printed HTML", async ({ request, baseURL }) => {
  const data = { html: "<title>Static</title><script>document.title = 'Scripted'</script>", ...LETTER_PAGE };

  const response = await request.post("/print", { data, headers: { origin: baseURL } });

  expect(await response.text()).toContain("/Title (Static)");
});

test("refuses a request that has no origin", async ({ request }) => {
  const response = await request.post("/print", { data: { html: "<h1>Report</h1>", ...LETTER_PAGE } });

  expect(response.status()).toBe(403);
});
