import pLimit from "p-limit";

import type { DeviceServices } from "../../types/device";
import type { Capture, ComparePair, ExportJob, Preset, Project, RetiredSeq } from "../../types/records";
import { RecordCollection, type StoredValue } from "./recordCollection";
import {
  isCapture,
  isComparePair,
  isExportJob,
  isPreset,
  isProject,
  isRetiredSeq,
  isSettingsRecord,
  type SettingsRecord,
} from "./recordGuards";

type AnyCollection = Omit<RecordCollection<{ id: string }>, "put">;

/** Loads and writes every collection in the key-value store. */
export class Repository {
  readonly settings = new RecordCollection<SettingsRecord>({
    name: "settings",
    maxRecordsPerKey: 1,
    isRecord: isSettingsRecord,
  });
  readonly projects = new RecordCollection<Project>({
    name: "projects",
    maxRecordsPerKey: 100,
    isRecord: isProject,
  });
  readonly presets = new RecordCollection<Preset>({
    name: "presets",
    maxRecordsPerKey: 100,
    isRecord: isPreset,
  });
  readonly retiredSeqs = new RecordCollection<RetiredSeq>({
    name: "retiredSeqs",
    maxRecordsPerKey: 1000,
    isRecord: isRetiredSeq,
  });
  readonly captures = new RecordCollection<Capture>({
    name: "captures",
    maxRecordsPerKey: 50,
    isRecord: isCapture,
    getPartition: (capture) => capture.projectId ?? "unassigned",
    getRevision: (capture) => capture.revision,
  });
  readonly pairs = new RecordCollection<ComparePair>({
    name: "pairs",
    maxRecordsPerKey: 1000,
    isRecord: isComparePair,
  });
  readonly exportJobs = new RecordCollection<ExportJob>({
    name: "exportJobs",
    maxRecordsPerKey: 10,
    isRecord: isExportJob,
  });

  /** A collection comes after those that it refers to. */
  private readonly collections: readonly AnyCollection[] = [
    this.projects,
    this.presets,
    this.settings,
    this.retiredSeqs,
    this.captures,
    this.pairs,
    this.exportJobs,
  ];
  private readonly loadedCollections = new Set<AnyCollection>();
  private readonly uncopiedCorruptValues = new Set<StoredValue>();
  private readonly runSerially = pLimit(1);

  constructor(private readonly device: DeviceServices) {}

  /** Whether loading found a corrupt value that has not been copied aside yet. */
  get hasCorruptValues(): boolean {
    return this.uncopiedCorruptValues.size > 0;
  }

  /** Loads what the camera needs: every collection except the captures. */
  loadSmallCollections(): Promise<void> {
    return this.load(this.collections.filter((collection) => collection !== this.captures));
  }

  loadCaptures(): Promise<void> {
    return this.load([this.captures]);
  }

  /** Writes all pending changes; those that fail stay pending. Writes nothing until loading has finished. */
  flush(): Promise<void> {
    return this.runSerially(async () => {
      if (this.loadedCollections.size < this.collections.length) return;
      await this.copyCorruptValuesAside();
      await this.writeChanges();
    });
  }

  private async load(collections: readonly AnyCollection[]): Promise<void> {
    const { keyValueStore } = this.device;
    const keys = (await keyValueStore.listKeys()).filter((key) =>
      collections.some((owner) => owner.ownsKey(key)),
    );
    const texts = await keyValueStore.getMany(keys);
    const storedValues = keys.map((key, index) => ({ key, text: texts[index] ?? "" }));
    for (const collection of collections) {
      const corruptValues = collection.load(storedValues.filter(({ key }) => collection.ownsKey(key)));
      for (const corruptValue of corruptValues) this.uncopiedCorruptValues.add(corruptValue);
      this.loadedCollections.add(collection);
    }
  }

  private async copyCorruptValuesAside(): Promise<void> {
    const { keyValueStore, clock } = this.device;
    for (const value of this.uncopiedCorruptValues) {
      await keyValueStore.set(`corrupt/${clock.getNowMs()}/${value.key}`, value.text);
      this.uncopiedCorruptValues.delete(value);
    }
  }

  /**
   * Stores every addition before any removal, and removes in reverse dependency order. An interruption can
   * therefore leave a duplicate, but cannot lose a moved capture or remove a project before its captures.
   */
  private async writeChanges(): Promise<void> {
    const { keyValueStore } = this.device;
    const removals = this.collections.map((collection) => ({
      collection,
      copies: collection.listStaleCopies(),
    }));
    for (const collection of this.collections) await collection.writeDirtyKeys(keyValueStore);
    for (const { collection, copies } of removals.reverse()) {
      collection.dropStaleCopies(copies);
      await collection.writeDirtyKeys(keyValueStore);
    }
  }
}
