import { createCaptureSelection } from "../../domain/captureSelection";

function setUpSelection(initialIds?: string[]) {
  const selection = createCaptureSelection(initialIds);
  selection.setVisibleIds(["a", "b", "c"]);
  return selection;
}

test("lists the selected IDs in the order of the list", () => {
  const selection = setUpSelection();

  selection.toggleIds(["c"]);
  selection.toggleIds(["a"]);

  expect(selection.getIds()).toEqual(["a", "c"]);
});

test("toggling a partly selected group completes it, and toggling again empties it", () => {
  const selection = setUpSelection(["a"]);

  selection.toggleAll();
  expect(selection.isAllSelected()).toBe(true);
  selection.toggleAll();

  expect(selection.getCount()).toBe(0);
  expect(selection.isActive()).toBe(true);
});

test("a capture that leaves the list is not selected when it returns", () => {
  const selection = setUpSelection(["a", "b"]);

  selection.setVisibleIds(["b", "c"]);
  selection.setVisibleIds(["a", "b", "c"]);

  expect(selection.getIds()).toEqual(["b"]);
});

test("initial IDs outside the list are dropped", () => {
  expect(setUpSelection(["a", "deleted"]).getCount()).toBe(1);
});

test("ending deselects everything", () => {
  const selection = setUpSelection(["a"]);

  selection.end();

  expect(selection.isActive()).toBe(false);
  expect(selection.getIds()).toEqual([]);
});
