import type { Settings } from "../types/records";

export const DEFAULT_SETTINGS: Settings = {
  locationEnabled: true,
  stampFields: ["dateTime", "location", "project"],
  defaultTemplate: "{date:YYYYMMDD}_{project}_{seq}",
  videoAudio: false,
  dateFormat: "MMM d, yyyy",
  activeProjectId: null,
  activePresetId: null,
  askForDetails: true,
  keptDetails: null,
  libraryLayout: "timeline",
  reportCompany: "",
  reportPreparedBy: "",
};
