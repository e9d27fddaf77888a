import { createFakeKeyValueStore, MAX_READABLE_VALUE_BYTES } from "../../../dev/fakes/fakeKeyValueStore";

test("reads a value at the size limit", async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.set("key", "x".repeat(MAX_READABLE_VALUE_BYTES));

  const [value] = await keyValueStore.getMany(["key"]);

  expect(value).toHaveLength(MAX_READABLE_VALUE_BYTES);
});

test("writes a value above the size limit but rejects reading it", async () => {
  const keyValueStore = createFakeKeyValueStore();

  await keyValueStore.set("key", "x".repeat(MAX_READABLE_VALUE_BYTES + 1));

  await expect(keyValueStore.getMany(["key"])).rejects.toThrow("CursorWindow");
});

test("a write above maxTotalBytes rejects and keeps the previous value", async () => {
  const keyValueStore = createFakeKeyValueStore({ initialValues: [["key", "1234"]], maxTotalBytes: 4 });

  await expect(keyValueStore.set("key", "12345")).rejects.toThrow("full");

  expect(await keyValueStore.getMany(["key", "absent"])).toEqual(["1234", null]);
});
