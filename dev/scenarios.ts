export const SCENARIO_LABELS = {
  empty: "No data",
  "large-library": "12,000 captures",
  recovered: "A recovered photo",
  "camera-unanswered": "Camera prompt unanswered",
  "camera-denied": "Camera denied",
  "camera-failed": "Camera fails to start",
  "camera-slow": "Camera never delivers",
  "location-denied": "Location denied",
  "location-searching": "No location fix",
  "microphone-denied": "Microphone denied",
  "low-storage": "Low storage",
  "storage-full": "Storage full",
  "load-slow": "Captures never load",
  "load-failed": "Captures fail to load",
  "save-slow": "Saving never ends",
  "save-failed": "Saving is refused",
  "delete-failed": "Deleting is refused",
};

export type Scenario = keyof typeof SCENARIO_LABELS;

export const SCENARIOS = Object.keys(SCENARIO_LABELS) as Scenario[];

/** Parses `?scenario=a,b`. The result is in the order of SCENARIOS, so `b,a` selects the same data. */
export function parseScenarios(search: string): Scenario[] {
  const names =
    new URLSearchParams(search)
      .get("scenario")
      ?.toLowerCase()
      .match(/[^,\s]+/g) ?? ([] as string[]);
  const unknownName = names.find((name) => !Object.hasOwn(SCENARIO_LABELS, name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown scenario "${unknownName}". Expected any of: ${SCENARIOS.join(", ")}.`);
  }
  return SCENARIOS.filter((scenario) => names.includes(scenario));
}
