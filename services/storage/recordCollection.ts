import type { KeyValueStore } from "../../types/storage";
import { parseVersioned, serializeVersioned } from "./format";

export interface CollectionSchema<Item> {
  name: string;
  /** Keeps each value well below the 2 MB that Android can read back. */
  maxRecordsPerKey: number;
  isRecord: (value: unknown) => value is Item;
  /** Records of different partitions never share a key. */
  getPartition?: (record: Item) => string;
  /** Chooses between two stored copies of a record after an interrupted move between partitions. */
  getRevision?: (record: Item) => number;
}

export interface StoredValue {
  key: string;
  text: string;
}

/** A copy of a record that is no longer current, because the record was deleted or moved to another key. */
interface StaleCopy {
  key: string;
  id: string;
}

/** A partition's keys are `baseKey`, `baseKey:1`, `baseKey:2`, ... */
function joinKey(baseKey: string, keyIndex: number): string {
  return keyIndex === 0 ? baseKey : `${baseKey}:${keyIndex}`;
}

function splitKey(key: string): { baseKey: string; keyIndex: number } {
  const [baseKey = key, keyIndexText = "0"] = key.split(":");
  return { baseKey, keyIndex: Number(keyIndexText) };
}

/** Tracks which key holds each record of a collection, so that a change rewrites only the keys it affects. */
export class RecordCollection<Item extends { id: string }> {
  private readonly recordsByKey = new Map<string, Item[]>();
  private readonly keyById = new Map<string, string>();
  private readonly lastKeyIndexByBaseKey = new Map<string, number>();
  private readonly dirtyKeys = new Set<string>();
  private readonly staleCopies = new Set<StaleCopy>();

  constructor(private readonly schema: CollectionSchema<Item>) {}

  ownsKey(key: string): boolean {
    return key.split(/[/:]/)[0] === this.schema.name;
  }

  /** Adopts the stored values, and returns those that were wholly or partly corrupt. Throws NewerFormatError. */
  load(storedValues: readonly StoredValue[]): StoredValue[] {
    const corruptValues: StoredValue[] = [];
    for (const { key, text } of storedValues) {
      const data = parseVersioned(text);
      const records = Array.isArray(data) ? data.filter(this.schema.isRecord) : [];
      if (!Array.isArray(data) || records.length < data.length) {
        corruptValues.push({ key, text });
        this.dirtyKeys.add(key);
      }
      this.adoptRecords(key, records);
    }
    return corruptValues;
  }

  listRecords(): Item[] {
    const currentRecords: Item[] = [];
    this.recordsByKey.forEach((records, key) => {
      const hasStaleCopies = this.staleCopies.size > 0;
      currentRecords.push(
        ...(hasStaleCopies ? records.filter(({ id }) => this.keyById.get(id) === key) : records),
      );
    });
    return currentRecords;
  }

  put(record: Item): void {
    const baseKey = this.getBaseKey(record);
    const currentKey = this.keyById.get(record.id);
    const keepsKey = currentKey !== undefined && splitKey(currentKey).baseKey === baseKey;
    const key = keepsKey ? currentKey : this.findKeyWithCapacity(baseKey);
    if (!keepsKey) this.remove(record.id);

    const records = this.recordsByKey.get(key) ?? [];
    const index = records.findIndex(({ id }) => id === record.id);
    records[index === -1 ? records.length : index] = record;
    this.recordsByKey.set(key, records);
    this.keyById.set(record.id, key);
    this.dirtyKeys.add(key);
  }

  /** The stored copy remains until `dropStaleCopies`, so that other writes can precede its removal. */
  remove(id: string): void {
    const key = this.keyById.get(id);
    if (key === undefined) return;
    this.keyById.delete(id);
    this.staleCopies.add({ key, id });
  }

  listStaleCopies(): StaleCopy[] {
    return [...this.staleCopies];
  }

  dropStaleCopies(staleCopies: readonly StaleCopy[]): void {
    for (const staleCopy of staleCopies) {
      const { key, id } = staleCopy;
      this.staleCopies.delete(staleCopy);
      const hasMovedBack = this.keyById.get(id) === key;
      if (hasMovedBack) continue;
      const remainingRecords = (this.recordsByKey.get(key) ?? []).filter((record) => record.id !== id);
      this.recordsByKey.set(key, remainingRecords);
      this.dirtyKeys.add(key);
    }
  }

  /** A key whose write fails stays dirty, so the next call retries it. */
  async writeDirtyKeys(keyValueStore: KeyValueStore): Promise<void> {
    for (const key of [...this.dirtyKeys]) {
      const records = this.recordsByKey.get(key) ?? [];
      this.dirtyKeys.delete(key);
      try {
        await (records.length === 0
          ? keyValueStore.remove(key)
          : keyValueStore.set(key, serializeVersioned(records)));
      } catch (error) {
        this.dirtyKeys.add(key);
        throw error;
      }
    }
  }

  private adoptRecords(key: string, records: Item[]): void {
    const { baseKey, keyIndex } = splitKey(key);
    if (keyIndex > (this.lastKeyIndexByBaseKey.get(baseKey) ?? 0))
      this.lastKeyIndexByBaseKey.set(baseKey, keyIndex);
    this.recordsByKey.set(key, records);
    for (const record of records) {
      if (this.keyById.has(record.id)) this.resolveDuplicate(key, record);
      else this.keyById.set(record.id, key);
    }
  }

  private resolveDuplicate(key: string, record: Item): void {
    const { getRevision = () => 0 } = this.schema;
    const otherKey = this.keyById.get(record.id) ?? key;
    const otherRecord = this.recordsByKey.get(otherKey)?.find(({ id }) => id === record.id) ?? record;
    const isNewer = getRevision(record) > getRevision(otherRecord);
    this.keyById.set(record.id, isNewer ? key : otherKey);
    this.staleCopies.add({ key: isNewer ? otherKey : key, id: record.id });
  }

  private getBaseKey(record: Item): string {
    const { name, getPartition } = this.schema;
    return getPartition === undefined ? name : `${name}/${getPartition(record)}`;
  }

  private findKeyWithCapacity(baseKey: string): string {
    const lastKeyIndex = this.lastKeyIndexByBaseKey.get(baseKey) ?? 0;
    const recordCount = this.recordsByKey.get(joinKey(baseKey, lastKeyIndex))?.length ?? 0;
    const keyIndex = recordCount < this.schema.maxRecordsPerKey ? lastKeyIndex : lastKeyIndex + 1;
    this.lastKeyIndexByBaseKey.set(baseKey, keyIndex);
    return joinKey(baseKey, keyIndex);
  }
}
