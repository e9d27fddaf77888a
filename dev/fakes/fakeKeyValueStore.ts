import { Buffer } from "buffer";

import type { KeyValueStore } from "../../types/storage";

/** The size of Android's SQLite cursor window. A larger value can be written but not read. */
export const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStore extends KeyValueStore {
  /** The stored values, for synchronous inspection and setup. Changes to it bypass the limits and `onChange`. */
  readonly values: Map<string, string>;
}

export interface FakeKeyValueStoreOptions {
  initialValues?: Iterable<readonly [key: string, value: string]>;
  /** A write that would exceed this total rejects. Unlimited by default. */
  maxTotalBytes?: number;
  /** `value` is null for a removal. */
  onChange?: (key: string, value: string | null) => void;
}

export function createFakeKeyValueStore({
  initialValues = [],
  maxTotalBytes,
  onChange,
}: FakeKeyValueStoreOptions = {}): FakeKeyValueStore {
  const values = new Map(initialValues);

  function getValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value;
  }

  function getTotalBytesAfterWrite(key: string, value: string): number {
    const nextValues = new Map(values).set(key, value);
    return [...nextValues.values()].reduce((total, entry) => total + Buffer.byteLength(entry), 0);
  }

  return {
    values,
    getMany: async (keys) => keys.map(getValue),
    set: async (key, value) => {
      if (maxTotalBytes !== undefined && getTotalBytesAfterWrite(key, value) > maxTotalBytes) {
        throw new Error(`Database is full: writing key "${key}" exceeds maxTotalBytes ${maxTotalBytes}`);
      }
      values.set(key, value);
      onChange?.(key, value);
    },
    remove: async (key) => {
      if (values.delete(key)) onChange?.(key, null);
    },
    listKeys: async () => [...values.keys()],
  };
}
