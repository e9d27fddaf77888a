import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ExportType } from "../types/records";

export type RootStackParamList = {
  /** With `beforeId`, takes the After photo of that capture over a reference overlay. */
  Camera: { beforeId?: string } | undefined;
  Library: undefined;
  Projects: undefined;
  ArchivedProjects: undefined;
  /** A null `projectId` shows the captures that have no project. */
  ProjectDetail: { projectId: string | null };
  /** Without `projectId`, creates a project. */
  ProjectEdit: { projectId?: string; activatesProject?: boolean };
  /** Without `presetId`, creates a preset. */
  PresetEdit: { presetId?: string; activatesPreset?: boolean };
  Settings: undefined;
  DefaultTemplate: undefined;
  /** Exports `captureIds` or, without them, every capture of `projectId` (null: those with no project). */
  Export: { type: ExportType; projectId?: string | null; captureIds?: string[] };
  /**
   * Opens a saved pair, or the given photos; an omitted photo is suggested. `projectId` limits the photos
   * offered. With both IDs in any order, their saved pair, tags or times decide which is the Before.
   */
  Compare: { projectId?: string | null; beforeId?: string; afterId?: string; pairId?: string };
  /** `captureIds` is the list to swipe through; the default is every capture. */
  CaptureDetail: { captureId: string; captureIds?: string[] };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
