import { capturesAdded } from "../../store/capturesSlice";
import { selectInitialSelection, selectPickerCaptures } from "../../store/compareSelectors";
import { selectProjectPairs } from "../../store/pairsSlice";
import { savePair } from "../../store/pairThunks";
import type { Capture } from "../../types/records";
import { buildCapture } from "../support/builders";
import { createTestDevice } from "../support/testDevice";
import { launchStore } from "../support/testStore";

/** The captures get the IDs "a", "b", "c" and so on, oldest first. */
async function setUpStore(overrides: Partial<Capture>[]) {
  const store = await launchStore(createTestDevice());
  const captures = overrides.map((override, index) =>
    buildCapture({ id: "abcdef"[index], takenAt: `2027-01-0${index + 1}T09:00:00.000-08:00`, ...override }),
  );
  store.dispatch(capturesAdded(captures));
  return { store, captures };
}

const BEFORE = { tag: "before" } as const;
const AFTER = { tag: "after" } as const;

describe("savePair", () => {
  test("files the pair in its After photo's project", async () => {
    const { store } = await setUpStore([{ projectId: "kitchen" }, { projectId: "deck" }]);

    store.dispatch(savePair({ beforeId: "a", afterId: "b" }));

    expect(selectProjectPairs(store.getState(), "deck")).toMatchObject([{ beforeId: "a", afterId: "b" }]);
    expect(selectProjectPairs(store.getState(), "kitchen")).toEqual([]);
  });

  test("updates the pair of the same two photos, also when they are swapped", async () => {
    const { store } = await setUpStore([{}, {}]);
    const pair = store.dispatch(savePair({ beforeId: "a", afterId: "b", title: "Sink" }));

    store.dispatch(savePair({ beforeId: "b", afterId: "a", title: "Pantry" }));

    expect(store.getState().pairs).toEqual([{ ...pair, beforeId: "b", afterId: "a", title: "Pantry" }]);
  });

  test.each([
    { title: undefined, expectedTitle: "Sink" },
    { title: "   ", expectedTitle: null },
  ])("saving again with title $title gives $expectedTitle", async ({ title, expectedTitle }) => {
    const { store } = await setUpStore([{}, {}]);
    store.dispatch(savePair({ beforeId: "a", afterId: "b", title: "Sink" }));

    expect(store.dispatch(savePair({ beforeId: "a", afterId: "b", title }))?.title).toBe(expectedTitle);
  });

  test.each([
    { name: "the same photo twice", afterId: "a" },
    { name: "a video", afterId: "b" },
    { name: "a deleted capture", afterId: "z" },
  ])("refuses $name", async ({ afterId }) => {
    const { store } = await setUpStore([{}, { kind: "video" }]);

    expect(store.dispatch(savePair({ beforeId: "a", afterId }))).toBeNull();
    expect(store.getState().pairs).toEqual([]);
  });
});

describe("selectInitialSelection", () => {
  test.each<[string, Partial<Capture>[], Parameters<typeof selectInitialSelection>[1], (string | null)[]]>([
    [
      "a project: the newest After and the Before that precedes it",
      [BEFORE, AFTER, BEFORE, {}, AFTER, BEFORE],
      { projectId: null },
      ["c", "e"],
    ],
    [
      "a project without tags: the oldest and the newest photo",
      [{}, {}, {}],
      { projectId: null },
      ["a", "c"],
    ],
    [
      "a project: no video or missing file",
      [{ lastVerify: "missing" }, {}, {}, { kind: "video" }],
      { projectId: null },
      ["b", "c"],
    ],
    ["a Before: the next After", [AFTER, BEFORE, {}, AFTER, AFTER], { beforeId: "b" }, ["b", "d"]],
    ["a Before without an After: the newest photo", [BEFORE, {}, {}], { beforeId: "a" }, ["a", "c"]],
    ["an untagged photo: the preceding Before", [{}, BEFORE, {}], { beforeId: "c" }, ["b", "c"]],
    [
      "an After alone in its project: no Before",
      [{ ...BEFORE, projectId: "deck" }, AFTER],
      { afterId: "b" },
      [null, "b"],
    ],
    ["two untagged photos: the earlier is the Before", [{}, {}], { beforeId: "b", afterId: "a" }, ["a", "b"]],
    ["two photos: a tag outranks the time", [{}, BEFORE], { beforeId: "a", afterId: "b" }, ["b", "a"]],
    [
      "two photos: the instant counts, not the local time",
      [{ takenAt: "2027-01-02T10:00:00.000+09:00" }, {}],
      { beforeId: "b", afterId: "a" },
      ["a", "b"],
    ],
    ["a deleted pair: nothing", [{}, {}], { pairId: "deleted" }, [null, null]],
  ])("%s", async (_name, overrides, request, [before, after]) => {
    const { store } = await setUpStore(overrides);

    expect(selectInitialSelection(store.getState(), request)).toEqual({ before, after });
  });

  test.each([{ beforeId: "a" }, { beforeId: "a", afterId: "b" }])(
    "a saved pair outranks the tags for %j",
    async (request) => {
      const { store } = await setUpStore([BEFORE, {}, AFTER]);
      store.dispatch(savePair({ beforeId: "b", afterId: "a" }));

      expect(selectInitialSelection(store.getState(), request)).toEqual({ before: "b", after: "a" });
    },
  );
});

describe("selectPickerCaptures", () => {
  test("offers the pair's project", async () => {
    const { store, captures } = await setUpStore([{ projectId: "deck" }, { projectId: "deck" }, {}]);

    expect(selectPickerCaptures(store.getState(), captures[0], captures[1])).toMatchObject([
      { id: "b" },
      { id: "a" },
    ]);
  });

  test("offers the whole library if the project has no other photo", async () => {
    const { store, captures } = await setUpStore([{ projectId: "deck" }, {}, {}]);

    expect(selectPickerCaptures(store.getState(), undefined, captures[0])).toHaveLength(3);
  });
});
