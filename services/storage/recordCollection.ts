import type { KeyValueStore } from "../../types/storage";
import { parseVersioned, serializeVersioned } from "./format";

/** Android cannot read back a value over 2 MiB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 600_000;

export interface CollectionSchema<Item> {
  name: string;
  /** Bounds the cost of rewriting a key. Large records fill a key sooner, at MAX_VALUE_LENGTH. */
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
  /** An upper bound of each value's serialized length, which is exact after a load or a write. */
  private readonly lengthByKey = new Map<string, number>();
  private readonly keyById = new Map<string, string>();
  private readonly lastKeyIndexByBaseKey = new Map<string, number>();
  private readonly dirtyKeys = new Set<string>();
  private readonly staleCopies = new Set<StaleCopy>();

  constructor(private readonly schema: CollectionSchema<Item>) {}

  ownsKey(key: string): boolean {
    return key.split(/[/:]/)[0] === this.schema.name;
  }

  /** Indexes the stored values, and returns those that were wholly or partly corrupt. Throws NewerFormatError. */
  load(storedValues: readonly StoredValue[]): StoredValue[] {
    const corruptValues: StoredValue[] = [];
    for (const { key, text } of storedValues) {
      const data = parseVersioned(text);
      const records = Array.isArray(data) ? data.filter(this.schema.isRecord) : [];
      if (!Array.isArray(data) || records.length < data.length) {
        corruptValues.push({ key, text });
        this.dirtyKeys.add(key);
      }
      this.lengthByKey.set(key, text.length);
      this.indexRecords(key, records);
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
    const recordLength = JSON.stringify(record).length;
    const currentKey = this.keyById.get(record.id);
    const keepsKey =
      currentKey !== undefined &&
      splitKey(currentKey).baseKey === baseKey &&
      (this.getRecordCount(currentKey) === 1 || this.canGrow(currentKey, recordLength));
    const key = keepsKey ? currentKey : this.findKeyWithCapacity(baseKey, recordLength);
    if (!keepsKey) this.remove(record.id);

    const records = this.recordsByKey.get(key) ?? [];
    const index = records.findIndex(({ id }) => id === record.id);
    records[index === -1 ? records.length : index] = record;
    this.recordsByKey.set(key, records);
    this.lengthByKey.set(key, (this.lengthByKey.get(key) ?? 0) + recordLength);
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
      const text = serializeVersioned(records);
      this.lengthByKey.set(key, text.length);
      this.dirtyKeys.delete(key);
      try {
        await (records.length === 0 ? keyValueStore.remove(key) : keyValueStore.set(key, text));
      } catch (error) {
        this.dirtyKeys.add(key);
        throw error;
      }
    }
  }

  private indexRecords(key: string, records: Item[]): void {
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
    // Within a partition, a record that outgrows its key moves to a later one.
    const keyIndexDifference = splitKey(key).keyIndex - splitKey(otherKey).keyIndex;
    const isNewer = (getRevision(record) - getRevision(otherRecord) || keyIndexDifference) > 0;
    this.keyById.set(record.id, isNewer ? key : otherKey);
    this.staleCopies.add({ key: isNewer ? otherKey : key, id: record.id });
  }

  private getBaseKey(record: Item): string {
    const { name, getPartition } = this.schema;
    return getPartition === undefined ? name : `${name}/${getPartition(record)}`;
  }

  private getRecordCount(key: string): number {
    return this.recordsByKey.get(key)?.length ?? 0;
  }

  private canGrow(key: string, addedLength: number): boolean {
    return (this.lengthByKey.get(key) ?? 0) + addedLength <= MAX_VALUE_LENGTH;
  }

  private findKeyWithCapacity(baseKey: string, recordLength: number): string {
    const lastKeyIndex = this.lastKeyIndexByBaseKey.get(baseKey) ?? 0;
    const lastKey = joinKey(baseKey, lastKeyIndex);
    const hasCapacity =
      this.getRecordCount(lastKey) < this.schema.maxRecordsPerKey && this.canGrow(lastKey, recordLength);
    const keyIndex = hasCapacity ? lastKeyIndex : lastKeyIndex + 1;
    this.lastKeyIndexByBaseKey.set(baseKey, keyIndex);
    return joinKey(baseKey, keyIndex);
  }
}
