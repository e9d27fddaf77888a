import { createAction } from "@reduxjs/toolkit";

import type { Capture } from "../types/records";
import type { RootState } from "./types";

export const smallCollectionsLoaded = createAction<Omit<RootState, "session" | "captures">>(
  "storage/smallCollectionsLoaded",
);

export const capturesLoaded = createAction<Capture[]>("storage/capturesLoaded");
