import type { LocationFix } from "../../types/records";

const SITE_COORDINATES = {
  kitchen: { lat: 47.60621, lon: -122.33207 },
  bathroom: { lat: 47.66874, lon: -122.38431 },
  deck: { lat: 47.57112, lon: -122.22168 },
  framing: { lat: 47.70238, lon: -122.09415 },
  masonry: { lat: 47.63655, lon: -122.35702 },
};

export type SiteName = keyof typeof SITE_COORDINATES;

export function createSiteFix(site: SiteName, nowMs: number): LocationFix {
  return { ...SITE_COORDINATES[site], accuracyM: 5, altitudeM: 52, fixAt: new Date(nowMs).toISOString() };
}
