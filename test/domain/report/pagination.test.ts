import { paginateSections } from "../../../domain/report/pagination";

const PAGE_HEIGHT = 100;

function buildBlock(name, height, overrides = {}) {
  return { html: name, height, gapBefore: 5, ...overrides };
}

function buildSection(name, blocks) {
  return { heading: { html: name, height: 10 }, blocks };
}

function listPageContents(sections) {
  return paginateSections(sections, PAGE_HEIGHT).map(({ html }) => html.replace(/<[^>]*>/g, ""));
}

test.each([
  [44, ["Aab"]],
  [45, ["Aab"]],
  [46, ["Aa", "Ab"]],
])(
  "places a block of height %d where 45 remains, repeating the heading on a new page",
  (height, expected) => {
    const section = buildSection("A", [buildBlock("a", 40), buildBlock("b", height)]);

    expect(listPageContents([section])).toEqual(expected);
  },
);

test("starts the next section on the same page if it fits", () => {
  const sections = [buildSection("A", [buildBlock("a", 30)]), buildSection("B", [buildBlock("b", 30)])];

  expect(listPageContents(sections)).toEqual(["AaBb"]);
});

test("keeps a heading with its first block", () => {
  const sections = [buildSection("A", [buildBlock("a", 60)]), buildSection("B", [buildBlock("b", 20)])];

  expect(listPageContents(sections)).toEqual(["Aa", "Bb"]);
});

test("starts a page for a block that asks for one, without a blank page before it", () => {
  const blocks = [buildBlock("a", 10, { startsPage: true }), buildBlock("b", 10, { startsPage: true })];

  expect(listPageContents([buildSection("A", blocks)])).toEqual(["Aa", "Ab"]);
});

test("uses a block's continuation heading at the top of a page", () => {
  const blocks = [
    buildBlock("a", 80),
    buildBlock("b", 20, { continuationHeading: { html: "C", height: 10 } }),
  ];

  expect(listPageContents([buildSection("A", blocks)])).toEqual(["Aa", "Cb"]);
});
