import { DEFAULT_SETTINGS } from "../../constants/defaults";
import { getFieldKey, toLabeledValues } from "../../domain/workFields";
import type { LabeledValues, Preset, Project, WorkFieldDef } from "../../types/records";
import type { SiteName } from "./sampleSites";

type SampleProject = Pick<Project, "name" | "client" | "siteAddress" | "workFields" | "archived">;
type SamplePreset = Omit<Preset, "id" | "projectId" | "createdAt"> & { site: SiteName | null };

export function toSampleValues(valueByLabel: Record<string, string>): LabeledValues {
  return toLabeledValues(
    Object.entries(valueByLabel).map(([label, value]) => ({ key: getFieldKey(label), label, value })),
  );
}

function defineField(label: string, overrides: Partial<WorkFieldDef> = {}): WorkFieldDef {
  return { key: getFieldKey(label), label, type: "text", choices: null, defaultValue: null, ...overrides };
}

export const SAMPLE_PROJECTS: Record<SiteName, SampleProject> = {
  kitchen: {
    name: "Kitchen Remodel",
    client: "Dana Whitfield",
    siteAddress: "18 Alder Street",
    workFields: [
      defineField("Room", { type: "choice", choices: ["Kitchen", "Pantry", "Hall"] }),
      defineField("Circuit", { type: "number" }),
      defineField("Permit", { defaultValue: "E-2041" }),
    ],
    archived: false,
  },
  bathroom: {
    name: "Unit 4 Bathroom",
    client: "Millbrook Rentals",
    siteAddress: "220 Mill Road, Unit 4",
    workFields: [defineField("Work order", { defaultValue: "WO-1187" })],
    archived: false,
  },
  deck: {
    name: "Back Deck",
    client: null,
    siteAddress: "7 Orchard Lane",
    workFields: [defineField("Area", { type: "choice", choices: ["Deck", "Stairs", "Railing"] })],
    archived: false,
  },
  framing: {
    name: "Lot 12 Framing",
    client: "Cedar Ridge Homes",
    siteAddress: null,
    workFields: [defineField("Level", { type: "number" })],
    archived: false,
  },
  masonry: {
    name: "Garden Wall Repointing",
    client: "Luis Ortega",
    siteAddress: "41 Prospect Avenue",
    workFields: [],
    archived: true,
  },
};

export const SAMPLE_PRESETS = {
  electrical: {
    name: "Electrical",
    category: "Rough-in",
    site: "kitchen",
    filenameTemplate: DEFAULT_SETTINGS.defaultTemplate,
    ...toSampleValues({ Room: "Kitchen", Permit: "E-2041" }),
  },
  plumbing: {
    name: "Plumbing",
    category: "Rough-in",
    site: null,
    filenameTemplate: "{date:YYYYMMDD}_{project}_{preset}_{seq}",
    ...toSampleValues({ Trade: "Plumbing" }),
  },
  walkthrough: {
    name: "Final walkthrough",
    category: "Closeout",
    site: null,
    filenameTemplate: DEFAULT_SETTINGS.defaultTemplate,
    ...toSampleValues({}),
  },
} satisfies Record<string, SamplePreset>;

export type PresetName = keyof typeof SAMPLE_PRESETS;
