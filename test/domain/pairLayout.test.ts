import { getCoverSize, getSliderSize, layOutPair } from "../../domain/pairLayout";

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };
const PHONE_BOUNDS = { width: 368, height: 488 };

test("portrait photos form a row", () => {
  expect(layOutPair({ before: PORTRAIT, after: PORTRAIT }, PHONE_BOUNDS, 8)).toEqual({
    before: { x: 0, y: 0, width: 180, height: 240 },
    after: { x: 188, y: 0, width: 180, height: 240 },
    size: { width: 368, height: 240 },
  });
});

test("landscape photos form a column", () => {
  expect(layOutPair({ before: LANDSCAPE, after: LANDSCAPE }, PHONE_BOUNDS, 8)).toEqual({
    before: { x: 0, y: 0, width: 320, height: 240 },
    after: { x: 0, y: 248, width: 320, height: 240 },
    size: { width: 320, height: 488 },
  });
});

test("a mixed pair keeps both shapes", () => {
  const { before, after } = layOutPair({ before: PORTRAIT, after: LANDSCAPE }, PHONE_BOUNDS, 8);

  expect(before.width / before.height).toBeCloseTo(3 / 4, 1);
  expect(after.width / after.height).toBeCloseTo(4 / 3, 1);
});

test("an absent photo and one without dimensions are laid out as portrait", () => {
  const layout = layOutPair({ before: undefined, after: { width: 0, height: 0 } }, PHONE_BOUNDS, 8);

  expect(layout.size).toEqual({ width: 368, height: 240 });
});

test("the slider takes the shape of two portrait photos", () => {
  expect(getSliderSize(PORTRAIT, PORTRAIT, { width: 328, height: 320 })).toEqual({ width: 240, height: 320 });
});

test("the slider takes the full width instead of leaving thin margins", () => {
  expect(getSliderSize(PORTRAIT, PORTRAIT, { width: 358, height: 464 })).toEqual({ width: 358, height: 464 });
});

test("the slider is square for a mixed pair, and each photo covers it", () => {
  const size = getSliderSize(PORTRAIT, LANDSCAPE, { width: 300, height: 480 });

  expect(size).toEqual({ width: 300, height: 300 });
  expect(getCoverSize(PORTRAIT, size)).toEqual({ width: 300, height: 400 });
  expect(getCoverSize(LANDSCAPE, size)).toEqual({ width: 400, height: 300 });
});
