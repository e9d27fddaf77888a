import type { CaptureTag } from "../../types/records";
import { SAMPLE_PHOTOS as PHOTOS, SAMPLE_VIDEO } from "./sampleMedia";
import type { PresetName } from "./sampleProjects";
import type { SiteName } from "./sampleSites";

export interface SampleCapture {
  asset: number;
  preset?: PresetName;
  tag?: CaptureTag;
  note?: string;
  /** By field label. */
  values?: Record<string, string>;
  /** Pairs this After photo with the site's latest Before photo. */
  pairTitle?: string;
}

export interface SampleVisit {
  daysAgo: number;
  startHour: number;
  /** Null for captures with no project and no location. */
  site: SiteName | null;
  captures: SampleCapture[];
}

/** Oldest first. */
export const PAST_VISITS: SampleVisit[] = [
  {
    daysAgo: 38,
    startHour: 10,
    site: "masonry",
    captures: [{ asset: PHOTOS.brickWall, note: "North face, joints checked before repointing." }],
  },
  {
    daysAgo: 16,
    startHour: 8,
    site: "kitchen",
    captures: [
      {
        asset: PHOTOS.kitchenBefore,
        tag: "before",
        values: { Room: "Kitchen" },
        note: "Sink wall opened to the studs.",
      },
      { asset: PHOTOS.kitchenBeforeDetail, note: "Window header is sound. No rot at the sill." },
    ],
  },
  {
    daysAgo: 12,
    startHour: 13,
    site: "bathroom",
    captures: [
      { asset: PHOTOS.bathroomBefore, tag: "before", note: "Condition at the start of work." },
      { asset: PHOTOS.pipeManifoldDetail, preset: "plumbing", note: "New shutoffs for Unit 4." },
    ],
  },
  {
    daysAgo: 9,
    startHour: 9,
    site: "deck",
    captures: [{ asset: PHOTOS.deckBefore, tag: "before", values: { Area: "Deck" } }],
  },
  {
    daysAgo: 4,
    startHour: 11,
    site: "framing",
    captures: [
      { asset: PHOTOS.roofFramingDetail, values: { Level: "2" }, note: "Trusses at 24 in on center." },
      { asset: PHOTOS.roofFraming, values: { Level: "2" }, note: "Ready for the framing inspection." },
    ],
  },
  {
    daysAgo: 2,
    startHour: 9,
    site: "kitchen",
    captures: [
      {
        asset: PHOTOS.outletRoughIn,
        preset: "electrical",
        values: { Circuit: "14" },
        note: "GFCI box left of the sink.",
      },
      { asset: PHOTOS.pipeManifold, preset: "plumbing", values: { Room: "Pantry" } },
    ],
  },
  {
    daysAgo: 2,
    startHour: 15,
    site: null,
    captures: [
      { asset: PHOTOS.brickWallDetail, note: "Brick to match for the Harper estimate." },
      { asset: PHOTOS.breakerPanelDetail },
    ],
  },
  {
    daysAgo: 1,
    startHour: 14,
    site: "deck",
    captures: [
      { asset: PHOTOS.deckAfterDetail, values: { Area: "Railing" } },
      {
        asset: PHOTOS.deckAfter,
        tag: "after",
        preset: "walkthrough",
        values: { Area: "Deck" },
        pairTitle: "Deck from the yard",
      },
    ],
  },
];

/** Oldest first. */
export const TODAY_VISITS: SampleVisit[] = [
  {
    daysAgo: 0,
    startHour: 7,
    site: "bathroom",
    captures: [
      { asset: PHOTOS.bathroomAfterDetail, note: "Grout sealed." },
      { asset: PHOTOS.bathroomAfter, tag: "after", preset: "walkthrough", pairTitle: "Shower and vanity" },
    ],
  },
  {
    daysAgo: 0,
    startHour: 8,
    site: "kitchen",
    captures: [
      {
        asset: SAMPLE_VIDEO,
        preset: "plumbing",
        values: { Room: "Pantry" },
        note: "Pressure test, no drop.",
      },
      {
        asset: PHOTOS.breakerPanel,
        preset: "electrical",
        values: { Circuit: "14" },
        note: "Panel labeled and ready for inspection.",
      },
      {
        asset: PHOTOS.kitchenAfter,
        tag: "after",
        preset: "walkthrough",
        values: { Room: "Kitchen" },
        note: "Cabinets, sink and backsplash complete.",
        pairTitle: "Sink wall",
      },
    ],
  },
];
