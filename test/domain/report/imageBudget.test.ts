import {
  estimateReportBytes,
  getImageBudgetBytes,
  getImageSidePx,
  ImageBudget,
} from "../../../domain/report/imageBudget";

const IMAGE_BUDGET_BYTES = getImageBudgetBytes(30_000_000);

test("gives each of 200 photos about 900 pixels", () => {
  const sidePx = getImageSidePx(new ImageBudget(IMAGE_BUDGET_BYTES, 200).getShareBytes());

  expect(Math.abs(sidePx - 900)).toBeLessThan(25);
});

test("gives the photos of a short report 1800 pixels", () => {
  expect(getImageSidePx(new ImageBudget(IMAGE_BUDGET_BYTES, 20).getShareBytes())).toBe(1800);
});

test("passes the bytes that an image leaves unused to the later images", () => {
  const budget = new ImageBudget(IMAGE_BUDGET_BYTES, 4);

  budget.spendShares(2, 1000);

  expect(budget.getShareBytes()).toBe((IMAGE_BUDGET_BYTES - 2000) / 2);
});

test("estimates less free space for a short report than for a long one, and under 50 MB for both", () => {
  expect(estimateReportBytes(1)).toBeLessThan(estimateReportBytes(200));
  expect(estimateReportBytes(200)).toBeLessThan(50_000_000);
});
